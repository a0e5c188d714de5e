export * from './exercise';
