export * from './builtInExercises';
export * from './exercise';
export * from './exerciseCatalog';
export * from './exerciseSearch';
export * from './similarExercises';
