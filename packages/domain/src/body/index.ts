export * from './bodyMetric';
export * from './linearFit';
export * from './trendProjection';
export * from './weighInCoverage';
export * from './weightTrend';
