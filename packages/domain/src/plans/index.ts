// draftWorkoutCreation and draftWorkoutDeletion are in ../planCompletion.
export * from './calendar';
export * from './createSteps';
export * from './estimateDuration';
export * from './phases';
export * from './plannedWorkout';
export * from './starterRoutines/starterRoutines';
export * from './starterRoutines/stepFactories';
export * from './step';
export * from './stepEdits';
export * from './stepGroups';
export * from './stepsFromWorkout';
export * from './templates';
