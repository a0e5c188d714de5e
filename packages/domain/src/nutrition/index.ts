export * from './foodEntry';
export * from './nutrients';
export * from './savedFood';
