export * from './bodyMetric';
export * from './linearFit';
export * from './weightTrend';
