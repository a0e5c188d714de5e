export { assertImportFileSize, ImportFileError, MAX_IMPORT_FILE_BYTES } from './csv/fileChecks';
export { createExerciseFinder, createExerciseSuggester } from './exercises/exerciseNames';
export type { UnmatchedExercise } from './exercises/resolveExercises';
export * from './importDrafts';
export { assignField, type ColumnMapping, type ImportColumn } from './mapping/columnMapping';
export {
  FIELDS_BY_KIND,
  IMPORT_FIELD_LABELS,
  IMPORT_KIND_LABELS,
  IMPORT_KINDS,
  type ImportField,
  type ImportKind,
} from './mapping/fields';
export { suggestMapping } from './mapping/suggestMapping';
export * from './parseImportFile';
export * from './previewImport';
export {
  answerQuestion,
  type ImportAnswers,
  importAnswersSchema,
  type ImportQuestion,
} from './questions';
export type { RowProblem } from './report';
export { completeTask, type ImportTask } from './task';
