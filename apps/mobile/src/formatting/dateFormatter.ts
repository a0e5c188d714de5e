import {
  countDaysBetween,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@workout-meal-log/domain/dates';
import { memoize } from 'es-toolkit';

const DATE_STYLES = {
  /** Thursday 14 October */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 14 Oct */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 14 Oct */
  short: { day: 'numeric', month: 'short' },
  /** 14 Oct 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** October 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Oct 2027 */
  monthShort: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

type DateStyle = keyof typeof DATE_STYLES;

interface DateContext {
  locale: string;
  timeZone: string;
  today: LocalDate;
}

export interface DateFormatter {
  /** Changes at midnight and when the app returns to the foreground. */
  today: LocalDate;
  timeZone: string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** `Today`, `Yesterday`, `Tomorrow`, `Thu 14 Oct`, or `14 Oct 2025` in another year. */
  formatRelativeDate: (date: LocalDate) => string;
  formatTime: (instant: Instant) => string;
  formatLocalTime: (time: LocalTime) => string;
}

export function createDateFormatter({ locale, timeZone, today }: DateContext): DateFormatter {
  // Local dates and times have no zone, so they are both parsed and formatted as UTC.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getTimeFormat = memoize(
    (zone: string) => new Intl.DateTimeFormat(locale, { ...TIME_STYLE, timeZone: zone }),
  );

  function formatDate(date: LocalDate, style: DateStyle): string {
    return getDateFormat(style).format(new Date(date));
  }

  return {
    today,
    timeZone,
    formatDate,
    formatTime: (instant) => getTimeFormat(timeZone).format(new Date(instant)),
    formatLocalTime: (time) => getTimeFormat('UTC').format(new Date(`${today}T${time}:00Z`)),
    formatRelativeDate(date) {
      const dayName = DAY_NAMES_BY_OFFSET.get(countDaysBetween(today, date));
      const isThisYear = new Date(date).getUTCFullYear() === new Date(today).getUTCFullYear();
      return dayName ?? formatDate(date, isThisYear ? 'medium' : 'shortWithYear');
    },
  };
}
