export * from './instant';
export * from './localDate';
export * from './timeUnits';
