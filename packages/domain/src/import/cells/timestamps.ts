import { memoize } from 'es-toolkit';

import {
  DAYS_PER_WEEK,
  fromEpochDay,
  getUtcOffsetMs,
  type Instant,
  type LocalDate,
  type LocalTime,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../../dates';

/** No zone changes its offset and changes it back within one of these intervals. */
const OFFSET_INTERVALS_MS = [2 * DAYS_PER_WEEK * MS_PER_DAY, MS_PER_DAY];

export interface Timestamp {
  epochMs: number;
  instant: Instant;
  date: LocalDate;
  time: LocalTime;
  /** The minute as the file writes it. It is the same in every time zone, so ids derive from it. */
  writtenMinute: number;
}

export interface TimestampParts {
  epochDay: number;
  timeMs: number;
  offsetMin: number | null;
}

export interface TimestampResolver {
  resolveTimestamp: (parts: TimestampParts) => Timestamp;
  resolveEpochMs: (parts: TimestampParts) => number;
}

export function toTimeMs(time: LocalTime): number {
  return Date.parse(`${fromEpochDay(0)}T${time}Z`);
}

/** A zone lookup is slow, so it is made per instant only on the day of a clock change. */
function createOffsetLookup(timeZone: string): (epochMs: number) => number {
  const getOffsetMs = memoize((epochMs: number) => getUtcOffsetMs(epochMs, timeZone));

  return (epochMs) => {
    for (const intervalMs of OFFSET_INTERVALS_MS) {
      const startMs = Math.floor(epochMs / intervalMs) * intervalMs;
      const offsetMs = getOffsetMs(startMs);
      if (offsetMs === getOffsetMs(startMs + intervalMs)) return offsetMs;
    }
    return getOffsetMs(epochMs);
  };
}

/**
 * A time without an offset is in `timeZone`. A time keeps the date that the file writes, unless it
 * is in UTC: that says nothing about where the user was, so it takes its date in `timeZone`. With
 * `hasLocalOffsets`, an offset of 0 is a local time too.
 */
export function createTimestampResolver(
  timeZone: string,
  hasLocalOffsets = false,
): TimestampResolver {
  const getOffsetMs = createOffsetLookup(timeZone);

  function resolveEpochMs({ epochDay, timeMs, offsetMin }: TimestampParts): number {
    const writtenMs = epochDay * MS_PER_DAY + timeMs;
    if (offsetMin !== null) return writtenMs - offsetMin * MS_PER_MINUTE;
    // The offset depends on the instant, so a first pass estimates the instant.
    const estimatedEpochMs = writtenMs - getOffsetMs(writtenMs);
    return writtenMs - getOffsetMs(estimatedEpochMs);
  }

  function resolveTimestamp(parts: TimestampParts): Timestamp {
    const writtenMs = parts.epochDay * MS_PER_DAY + parts.timeMs;
    const epochMs = resolveEpochMs(parts);
    const isUtc = parts.offsetMin === 0 && !hasLocalOffsets;
    const localMs = isUtc ? epochMs + getOffsetMs(epochMs) : writtenMs;
    const [date = '', time = ''] = new Date(localMs).toISOString().split('T');
    return {
      epochMs,
      instant: new Date(epochMs).toISOString(),
      date,
      time: time.slice(0, 'HH:mm'.length),
      writtenMinute: Math.floor(writtenMs / MS_PER_MINUTE),
    };
  }

  return { resolveTimestamp, resolveEpochMs };
}
