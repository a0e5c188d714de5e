import {
  countMinutesBetween,
  type Instant,
  MINUTES_PER_HOUR,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '@workout-meal-log/domain/dates';
import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useFormatter } from './FormatterContext';

const REFRESH_INTERVAL_MS = 15_000;
const MINUTES_PER_DAY = MS_PER_DAY / MS_PER_MINUTE;

/** `just now`, `2 min ago`, `3 h ago` or `2 days ago`. The text follows the clock. */
export function useTimeAgo(instant: Instant | null): string | null {
  const { clock } = useServices();
  const { formatCount } = useFormatter();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  if (instant === null) return null;
  const elapsedMin = countMinutesBetween(instant, now);
  if (elapsedMin < 1) return 'just now';
  if (elapsedMin < MINUTES_PER_HOUR) return `${elapsedMin} min ago`;
  if (elapsedMin < MINUTES_PER_DAY) return `${Math.floor(elapsedMin / MINUTES_PER_HOUR)} h ago`;
  return `${formatCount(Math.floor(elapsedMin / MINUTES_PER_DAY), 'day')} ago`;
}
