export { describeAttribution } from './attribution';
export {
  DAY_FORMATS,
  isDay,
  isWeekday,
  resolveDay,
  resolveLastDay,
  resolveLoggedDay,
  resolveMovedDay,
} from './dayInput';
export {
  ALL_ROWS,
  type LogOwner,
  matchReadableRows,
  readCompletedPlan,
  readCustomExercises,
  readRowById,
  readRowsInRange,
  readRowsOfDate,
  readTarget,
  readWorkoutHeaders,
  type WorkoutHeader,
} from './logQueries';
export { type LogSummary, readLogSummary } from './logSummary';
export { type LogTool, type ToolContext, ToolInputError, type ToolResult } from './logTool';
export { parseQuantity } from './quantityInput';
export {
  applyStepEdit,
  listStepIndexes,
  requireArgument,
  STEP_ACTIONS,
  type StepEdit,
} from './stepEdit';
export { LOG_TOOLS } from './toolList';
export { findOtherSession, readComparison } from './tools/compareWorkouts';
export { proposePlan } from './tools/createPlan';
export { requireMeasurement } from './tools/logBodyMetric';
export { createFoodEntry, logFoodTool, MAX_FOOD_COUNT } from './tools/logFood';
export { estimateStart } from './tools/logWorkout';
export { createEstimatedFood, createWeighedFood, findCatalogFoods } from './tools/resolveFoods';
export {
  openUserLog,
  readNutritionBalance,
  readOpenPlans,
  readTrainingHistory,
  type UserLog,
} from './userLog';
export { readCurrentWeight, readWeightTrend } from './weightTrend';
