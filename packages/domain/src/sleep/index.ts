export * from './manualNight';
export * from './nightSelection';
export * from './recordedNight';
export * from './sleepNight';
