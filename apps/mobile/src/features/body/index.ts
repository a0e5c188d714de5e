export { MIN_WEIGHT_AXIS_SPAN_KG } from './chart/weightChartData';
export { describeOptionalMeasurements, formatBodyWeight } from './describeBodyMetric';
export { NeedMoreWeighInsCard } from './NeedMoreWeighInsCard';
export { bodyRoutes } from './routes';
export { useLatestTrend } from './useLatestTrend';
export { WeightTrendCard } from './WeightTrendCard';
