export * from './plannedWorkout';
export * from './step';
