// Separate from `plans` because it imports `changes`, which imports the schemas in `plans`.
export * from './planCompletion';
