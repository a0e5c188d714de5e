export * from './garminLink';
