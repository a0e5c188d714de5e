export * from './manualNight';
export * from './nightSelection';
export * from './sleepNight';
