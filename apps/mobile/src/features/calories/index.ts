export { AdjustmentBanner } from './AdjustmentBanner';
export { LIMIT_EXPLANATIONS } from './describeAdjustment';
export { draftTargetReplacement, draftTodayTarget } from './draftTodayTarget';
export { MacroTargetsCard } from './MacroTargetsCard';
export { calorieRoutes } from './routes';
export { readBaseTarget, readDailyTarget } from './targetQueries';
export { useDailyTarget } from './useDailyTarget';
export { useTargetInputs } from './useTargetInputs';
