export * from './exerciseRecords';
export * from './exerciseResult';
export * from './oneRepMax';
export * from './personalRecord';
export * from './workoutRecords';
