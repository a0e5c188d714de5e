export * from './sleepNight';
