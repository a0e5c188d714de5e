// Separate from `importBatches` because it imports `changes`, which imports the schema there.
export * from './draftImportBatch';
export * from './ImportLogReader';
export * from './selectNewDrafts';
