export type { ImportBatchSummary } from './batchQueries';
export { describeRow } from './descriptions/describeChange';
export { formatRowCount } from './descriptions/formatRowCount';
export { ImportBatchRow } from './ImportBatchRow';
export { activityRoutes } from './routes';
export { useBatchSummary, useRecentBatches } from './useBatches';
export { useDescriptionContext } from './useDescriptionContext';
export { useUndo } from './useUndo';
