export * from './heartRate';
export * from './setLog';
export * from './workout';
export * from './workoutSamples';
export * from './workoutSets';
