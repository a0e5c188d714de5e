export * from './draftExternalWorkout';
export * from './externalWorkout';
export * from './loggedWorkout';
export * from './mergeWorkouts';
