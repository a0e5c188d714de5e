export { mergeDuplicateWorkouts } from './mergeDuplicateWorkouts';
