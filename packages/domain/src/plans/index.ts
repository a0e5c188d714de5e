// draftWorkoutCreation and draftWorkoutDeletion are in ../planCompletion.
export * from './createSteps';
export * from './estimateDuration';
export * from './plannedWorkout';
export * from './step';
export * from './stepGroups';
export * from './stepsFromWorkout';
