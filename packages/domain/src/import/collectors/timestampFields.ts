import { parseUtcOffset, type WrittenDateTime } from '../cells/dateTimes';
import type { RowReader } from '../cells/RowReader';
import type { TimestampParts } from '../cells/timestamps';
import { isPossibleSpreadsheet } from '../presets/preset';
import type { CollectorContext } from './collector';

export function readOffsetMin(
  row: RowReader,
  dateTime: WrittenDateTime | null,
  { preset }: CollectorContext,
): number | null {
  const offsetMin = dateTime?.offsetMin ?? parseUtcOffset(row.getCell('utcOffset'));
  return offsetMin ?? (preset?.isUtc ? 0 : null);
}

/** Reads `date` and `time`. A row without a time is at `defaultTimeMs` in the user's zone. */
export function readTimestampParts(
  row: RowReader,
  defaultTimeMs: number,
  context: CollectorContext,
): TimestampParts | null {
  const date = row.readDateTime('date');
  if (!date || date.epochDay === null) return null;
  const time = row.readDateTime('time') ?? date;
  // Data tools write a date without a time as midnight in UTC.
  const isUtcMidnight = time.timeMs === 0 && time.offsetMin === 0;
  if (time.timeMs === null || (isUtcMidnight && isPossibleSpreadsheet(context.preset))) {
    return { epochDay: date.epochDay, timeMs: defaultTimeMs, offsetMin: null };
  }
  const offsetMin = readOffsetMin(row, time, context);
  return { epochDay: date.epochDay, timeMs: time.timeMs, offsetMin };
}
