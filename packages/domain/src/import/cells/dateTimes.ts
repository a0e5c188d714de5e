import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../../dates';
import { type DateOrder, parseDate } from './dates';

const MAX_DATE_TIME_LENGTH = 80;
const HOURS_PER_HALF_DAY = 12;
/** The serial number of 1970-01-01 in a spreadsheet. */
const SPREADSHEET_EPOCH_SERIAL = 25_569;

const SPREADSHEET_SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;
const UNIX_TIME = /^(1\d{9})(\d{3})?$/;
const CLOCK = /(\d{1,2})(?::| ?h ?)(\d{2})(?::(\d{2})(?:[.,]\d+)?)?/;
/** Danish and Finnish write `16.41`. */
const POINT_CLOCK = / (\d{1,2})\.(\d{2})(?:\.(\d{2}))?$/;
const POINT_CLOCK_WITHOUT_DATE = /^(\d{1,2})\.(\d{2})(?= ?[ap]m$|$)/;
const WHOLE_HOUR = /(\d{1,2})(?= ?[ap]m$)/;
const BEFORE_NOON = /(^|[\d ])a\.? ?m\b|上午|凌晨|早上|午前|오전/;
const AFTER_NOON = /(^|[\d ])p\.? ?m\b|下午|中午|晚上|午後|오후/;
const UTC_OFFSET = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4]):?([0-5]\d)?$/;
const UTC_NAME = /^(z|utcz?|gmt)$/;

/** The parts that a cell states. */
export interface WrittenDateTime {
  epochDay: number | null;
  /** Milliseconds since midnight. */
  timeMs: number | null;
  offsetMin: number | null;
}

/** Parses `Z`, `+0200` or `UTC-07:00` to minutes. */
export function parseUtcOffset(text: string): number | null {
  const normalizedText = text.toLowerCase().trim();
  if (UTC_NAME.test(normalizedText)) return 0;
  const match = UTC_OFFSET.exec(normalizedText);
  if (!match) return null;
  const [, sign, hours, minutes = '0'] = match;
  const offsetMin = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return sign === '-' ? -offsetMin : offsetMin;
}

function splitEpochMs(epochMs: number, offsetMin: number | null): WrittenDateTime {
  return { epochDay: Math.floor(epochMs / MS_PER_DAY), timeMs: epochMs % MS_PER_DAY, offsetMin };
}

function parseSpreadsheetSerial(text: string): WrittenDateTime {
  const dayCount = Number(text.replace(',', '.')) - SPREADSHEET_EPOCH_SERIAL;
  if (Number.isInteger(dayCount)) return { epochDay: dayCount, timeMs: null, offsetMin: null };
  const epochSec = Math.round((dayCount * MS_PER_DAY) / MS_PER_SECOND);
  return splitEpochMs(epochSec * MS_PER_SECOND, null);
}

function convertTo24Hours(hour: number, text: string): number {
  if (hour > HOURS_PER_HALF_DAY) return hour;
  if (AFTER_NOON.test(text)) return (hour % HOURS_PER_HALF_DAY) + HOURS_PER_HALF_DAY;
  return BEFORE_NOON.test(text) ? hour % HOURS_PER_HALF_DAY : hour;
}

function computeTimeMs(clock: RegExpExecArray): number | null {
  const hour = convertTo24Hours(Number(clock[1]), clock.input);
  const minute = Number(clock[2] ?? 0);
  const second = Number(clock[3] ?? 0);
  if (hour > 23 || minute > 59 || second > 59) return null;
  return (hour * MINUTES_PER_HOUR + minute) * MS_PER_MINUTE + second * MS_PER_SECOND;
}

/** Parses a date, a time of day, or a date that a time follows. */
export function parseDateTime(cell: string, getOrder: () => DateOrder): WrittenDateTime | null {
  if (cell.length > MAX_DATE_TIME_LENGTH) return null;
  const text = cell.normalize('NFKC').toLowerCase();
  if (SPREADSHEET_SERIAL.test(text)) return parseSpreadsheetSerial(text);
  const unixTime = UNIX_TIME.exec(text);
  if (unixTime) return splitEpochMs(Number(unixTime[1]) * MS_PER_SECOND, 0);

  const clock =
    CLOCK.exec(text) ??
    POINT_CLOCK.exec(text) ??
    POINT_CLOCK_WITHOUT_DATE.exec(text) ??
    WHOLE_HOUR.exec(text);
  if (!clock) {
    const epochDay = parseDate(text, getOrder);
    return epochDay === null ? null : { epochDay, timeMs: null, offsetMin: null };
  }

  const timeMs = computeTimeMs(clock);
  if (timeMs === null) return null;
  const suffix = text.slice(clock.index + clock[0].length);
  const offsetMin = parseUtcOffset(suffix.replace(/[ap]m/, ''));
  const dateText = text.slice(0, clock.index).trim();
  if (!/\d/.test(dateText)) return { epochDay: null, timeMs, offsetMin };
  const epochDay = parseDate(dateText, getOrder);
  return epochDay === null ? null : { epochDay, timeMs, offsetMin };
}
