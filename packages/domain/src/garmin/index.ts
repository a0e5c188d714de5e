export * from './attribution';
export * from './garminLink';
