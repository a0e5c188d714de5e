import { capitalize, difference, minBy, partition, sortBy, sumBy, uniq, zipWith } from 'es-toolkit';
import pluralize from 'pluralize';

import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getWeekRange,
  listDates,
  type LocalDate,
} from '../dates';
import {
  type PlanRequest,
  type Session,
  UnfulfillableRequestError,
  type Weekday,
  WEEKDAYS,
} from './planRequest';

const SAME_DAY_COST = 100;
const SAME_TYPE_COST_FACTOR = 2;

interface TrainingDay {
  date: LocalDate;
  type: string;
}

type ScheduledSession = Session & { date: LocalDate };

export function getWeekday(date: LocalDate): Weekday {
  return WEEKDAYS[getWeekdayIndex(date)] ?? WEEKDAYS[0];
}

function getPeriodRange(period: PlanRequest['period'], today: LocalDate): DateRange {
  switch (period) {
    case 'next7Days':
      return { firstDate: today, lastDate: addDays(today, DAYS_PER_WEEK - 1) };
    case 'thisWeek':
      return { ...getWeekRange(today), firstDate: today };
    case 'nextWeek':
      return getWeekRange(addDays(today, DAYS_PER_WEEK));
  }
}

function listCombinations(dates: LocalDate[], size: number): LocalDate[][] {
  if (size === 0) return [[]];
  return dates.flatMap((date, index) =>
    listCombinations(dates.slice(index + 1), size - 1).map((laterDates) => [date, ...laterDates]),
  );
}

function computePairCost(first: TrainingDay, second: TrainingDay, gapDays: number): number {
  const cost = gapDays === 0 ? SAME_DAY_COST : 1 / gapDays ** 2;
  return first.type === second.type ? cost * SAME_TYPE_COST_FACTOR : cost;
}

/** Grows as sessions come closer to each other and to `existingDays`. */
function computeScheduleCost(schedule: TrainingDay[], existingDays: TrainingDay[]): number {
  return sumBy(schedule, (session) => {
    const countGapDays = (other: TrainingDay): number =>
      Math.abs(countDaysBetween(session.date, other.date));
    const laterSessions = schedule.filter(({ date }) => date > session.date);
    // A week is usually repeated, so its last day is adjacent to its first.
    const internalCost = sumBy(laterSessions, (other) => {
      const gapDays = countGapDays(other);
      return computePairCost(session, other, Math.min(gapDays, DAYS_PER_WEEK - gapDays));
    });
    const externalCost = sumBy(existingDays, (day) =>
      computePairCost(session, day, countGapDays(day)),
    );
    return internalCost + externalCost;
  });
}

function scheduleNamedSessions(sessions: Session[], dates: LocalDate[]): ScheduledSession[] {
  if (uniq(sessions.map(({ weekday }) => weekday)).length < sessions.length) {
    throw new UnfulfillableRequestError(
      'I plan one session a day. Which day should each one be on?',
    );
  }
  return sessions.map((session) => {
    const date = dates.find((candidate) => getWeekday(candidate) === session.weekday);
    if (date) return { ...session, date };
    throw new UnfulfillableRequestError(
      `${capitalize(session.weekday ?? '')} isn’t among the days left to plan. Try another day, or next week.`,
    );
  });
}

/**
 * Gives each session its own date, and returns them in date order.
 *
 * @throws UnfulfillableRequestError when the allowed days cannot hold the sessions.
 */
export function scheduleSessions(
  sessions: Session[],
  { period, excludedWeekdays }: PlanRequest,
  today: LocalDate,
  existingDays: TrainingDay[],
): ScheduledSession[] {
  const range = getPeriodRange(period, today);
  const dates = listDates(range).filter((date) => !excludedWeekdays.includes(getWeekday(date)));
  const nearbyDays = existingDays.filter(
    ({ date }) => date >= addDays(range.firstDate, -1) && date <= addDays(range.lastDate, 1),
  );

  const [namedSessions, openSessions] = partition(sessions, ({ weekday }) => weekday !== null);
  const fixedSchedule = scheduleNamedSessions(namedSessions, dates);
  const openDates = difference(
    dates,
    fixedSchedule.map(({ date }) => date),
  );
  const schedules = listCombinations(openDates, openSessions.length).map((combination) => [
    ...fixedSchedule,
    ...zipWith(openSessions, combination, (session, date) => ({ ...session, date })),
  ]);

  const bestSchedule = minBy(schedules, (schedule) => computeScheduleCost(schedule, nearbyDays));
  if (bestSchedule) return sortBy(bestSchedule, ['date']);
  throw new UnfulfillableRequestError(
    `That’s ${pluralize('session', sessions.length, true)} for ${pluralize('day', dates.length, true)}, and I plan one a day. Try fewer sessions or more days.`,
  );
}
