export { mergeDuplicateWorkouts } from './mergeDuplicateWorkouts';
export { undoDependentMerges } from './undoDependentMerges';
