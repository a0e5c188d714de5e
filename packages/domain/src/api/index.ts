export * from './auth';
export * from './entitlements';
export * from './errors';
export * from './sync';
