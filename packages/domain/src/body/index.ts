export * from './bodyMetric';
export * from './linearFit';
export * from './loggedMeasurements';
export * from './trendProjection';
export * from './weighInCoverage';
export * from './weightTrend';
