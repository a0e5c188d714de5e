export * from './importBatch';
