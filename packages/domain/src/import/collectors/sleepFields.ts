import { type LocalDate, MS_PER_DAY, MS_PER_SECOND } from '../../dates';
import type { RowReader } from '../cells/RowReader';
import { type TimestampParts, toTimeMs } from '../cells/timestamps';
import type { ImportField } from '../mapping/fields';
import type { CollectorContext } from './collector';
import { QUANTITY_RULES } from './quantityRules';
import { readOffsetMin } from './timestampFields';

const DEFAULT_WAKE_TIME_MS = toTimeMs('07:00');
/** Stages that are rounded one by one can miss the total by this much. */
const STAGE_ROUNDING_SEC = 120;

export interface SleepDurations {
  deepSec: number;
  lightSec: number;
  remSec: number;
  unstagedSec: number;
  awakeSec: number;
}

export interface SleepInterval {
  wakeDate: LocalDate;
  startMs: number;
  endMs: number;
}

export function sumAsleepSec({ deepSec, lightSec, remSec, unstagedSec }: SleepDurations): number {
  return deepSec + lightSec + remSec + unstagedSec;
}

function readSeconds(row: RowReader, field: ImportField): number {
  return row.readQuantity(field, QUANTITY_RULES.sleepDuration) ?? 0;
}

export function readSleepDurations(row: RowReader): SleepDurations {
  const deepSec = readSeconds(row, 'deepSleep');
  const lightSec = readSeconds(row, 'lightSleep');
  const remSec = readSeconds(row, 'remSleep');
  const remainderSec = readSeconds(row, 'asleep') - deepSec - lightSec - remSec;
  const unstagedSec = remainderSec > STAGE_ROUNDING_SEC ? remainderSec : 0;
  return { deepSec, lightSec, remSec, unstagedSec, awakeSec: readSeconds(row, 'awake') };
}

function readWakeParts(row: RowReader, context: CollectorContext): TimestampParts | null {
  const wakeTime = row.readDateTime('wakeTime');
  const epochDay = wakeTime?.epochDay ?? row.readDateTime('date')?.epochDay ?? null;
  if (epochDay === null) return null;
  const timeMs = wakeTime?.timeMs ?? null;
  return timeMs === null
    ? { epochDay, timeMs: DEFAULT_WAKE_TIME_MS, offsetMin: null }
    : { epochDay, timeMs, offsetMin: readOffsetMin(row, wakeTime, context) };
}

function readBedtimeParts(row: RowReader, wake: TimestampParts): TimestampParts | null {
  const bedtime = row.readDateTime('bedtime');
  if (!bedtime || bedtime.timeMs === null) return null;
  const isBeforeMidnight = bedtime.timeMs > wake.timeMs;
  return {
    epochDay: bedtime.epochDay ?? wake.epochDay - Number(isBeforeMidnight),
    timeMs: bedtime.timeMs,
    offsetMin: bedtime.offsetMin ?? wake.offsetMin,
  };
}

/** Without a usable bedtime, the sleep starts `inBedSec` before it ends. */
export function readSleepInterval(
  row: RowReader,
  inBedSec: number,
  context: CollectorContext,
): SleepInterval | null {
  const wakeParts = readWakeParts(row, context);
  if (!wakeParts) return null;
  const { date: wakeDate, epochMs: endMs } = context.resolveTimestamp(wakeParts);
  const inBedMs = Math.round(inBedSec) * MS_PER_SECOND;
  const bedtimeParts = readBedtimeParts(row, wakeParts);
  if (bedtimeParts) {
    const startMs = context.resolveEpochMs(bedtimeParts);
    if (row.getCell('wakeTime') === '') return { wakeDate, startMs, endMs: startMs + inBedMs };
    if (startMs <= endMs && endMs - startMs <= MS_PER_DAY) return { wakeDate, startMs, endMs };
    row.rejectCell('bedtime', 'does not fit the wake time');
  }
  return { wakeDate, startMs: endMs - inBedMs, endMs };
}
