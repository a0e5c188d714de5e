import { type DateRange, fromEpochDay, toEpochDay } from '@workout-meal-log/domain/dates';

import type { DateFormatter } from '../../formatting/dateFormatter';
import type { ChartLabel } from './chartLayout';
import type { Interval } from './valueAxis';

const MIN_SPAN_DAYS = 14;
const MAX_DAY_LABEL_SPAN_DAYS = 300;
/** As a fraction of the axis. */
const MIN_LABEL_DISTANCE = 0.23;

export interface DateAxis {
  xInterval: Interval;
  xLabels: ChartLabel[];
}

/** Returns an axis in epoch days. A range of less than two weeks is extended into the future. */
export function createDateAxis(
  { firstDate, lastDate }: DateRange,
  { today, formatDate }: DateFormatter,
): DateAxis {
  const min = toEpochDay(firstDate);
  const max = Math.max(toEpochDay(lastDate), min + MIN_SPAN_DAYS);
  const todayX = toEpochDay(today);
  const dateStyle = max - min > MAX_DAY_LABEL_SPAN_DAYS ? 'monthShort' : 'short';

  // A candidate is left out when it would overlap a label that was added before it.
  const candidates = [min, max, Math.round((min + todayX) / 2), Math.round((todayX + max) / 2)];
  const xLabels: ChartLabel[] = [{ x: todayX, text: 'Today', isStrong: true }];
  for (const x of candidates) {
    const hasRoom = xLabels.every(
      (label) => Math.abs(label.x - x) / (max - min) >= MIN_LABEL_DISTANCE,
    );
    if (hasRoom) xLabels.push({ x, text: formatDate(fromEpochDay(x), dateStyle) });
  }
  return { xInterval: { min, max }, xLabels };
}
