export * from './createPlan';
export * from './exerciseEdits';
export { convertLoad } from './loads';
export * from './planRequest';
export * from './progression';
export { countRecoveryConflicts } from './recovery';
export { findMainGroup, resizeWorkout } from './resizeWorkout';
export { getWeekday } from './schedule';
export { TRAINING_HISTORY_DAYS, type TrainingHistory } from './trainingHistory';
