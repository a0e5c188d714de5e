// Nothing here imports React Native, so commit handlers and benchmarks can use this module.
export {
  describeRecordCategory,
  describeRecordGain,
  describeRecordSubject,
  formatRecordValue,
  RECORD_METRIC_LABELS,
} from './describeRecord';
export {
  type ExerciseHistoryEntry,
  readExerciseHistoryPage,
  readPreviousSets,
} from './exerciseHistoryQueries';
export {
  readExerciseBest,
  readExerciseRecords,
  readNewRecords,
  readRecords,
  RECORD_DEPENDENCIES,
} from './recordQueries';
export { updateRecordTables } from './updateRecordTables';
