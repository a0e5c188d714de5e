export * from './createPlan';
export * from './exerciseEdits';
export { convertLoad } from './loads';
export { isWorkStep } from './phases';
export * from './planRequest';
export * from './progression';
export { findMainGroup, resizeWorkout } from './resizeWorkout';
export { getWeekday } from './schedule';
export { TRAINING_HISTORY_DAYS, type TrainingHistory } from './trainingHistory';
