import type { BodyMetric } from './bodyMetric';

const MEASUREMENT_FIELDS = ['weightKg', 'waistCm', 'bodyFatPct'] as const;

// Another source may have rounded the value to one decimal, or converted it from other units.
const MAX_ROUNDING_DIFFERENCE = 0.051;

function isSameValue(first: number | null, second: number | null): boolean {
  return first !== null && second !== null && Math.abs(first - second) <= MAX_ROUNDING_DIFFERENCE;
}

/**
 * Returns `metric` without the values that one of `storedMetrics` has on the same date, or `null`
 * when it has no other value.
 */
export function omitLoggedMeasurements(
  metric: BodyMetric,
  storedMetrics: BodyMetric[],
): BodyMetric | null {
  const newMetric = { ...metric };
  for (const stored of storedMetrics.filter(({ date }) => date === metric.date)) {
    for (const field of MEASUREMENT_FIELDS) {
      if (isSameValue(metric[field], stored[field])) newMetric[field] = null;
    }
  }
  return MEASUREMENT_FIELDS.some((field) => newMetric[field] !== null) ? newMetric : null;
}
