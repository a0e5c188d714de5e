import { capitalize, differenceBy, minBy, partition, sortBy, uniq, zipWith } from 'es-toolkit';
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
import type { PlannedWorkout, WorkoutTemplate } from '../plans';
import type { Workout } from '../workouts';
import { type PlanRequest, UnfulfillableRequestError, type Weekday, WEEKDAYS } from './planRequest';
import { listLoadedMuscles } from './recovery';
import { computeScheduleCost, type TrainingDay } from './scheduleCost';

// More than even spacing can save, so that sessions change order only to avoid a conflict.
const REORDERING_COST = 10;

interface SessionDraft {
  weekday: Weekday | null;
  template: WorkoutTemplate;
}

type UnscheduledSession = SessionDraft & Omit<TrainingDay, 'dayIndex'>;

interface Day {
  date: LocalDate;
  dayIndex: number;
}

type ScheduledSession = UnscheduledSession & Day;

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

function listCombinations(days: Day[], size: number): Day[][] {
  if (size === 0) return [[]];
  return days.flatMap((day, index) =>
    listCombinations(days.slice(index + 1), size - 1).map((laterDays) => [day, ...laterDays]),
  );
}

/** Returns every order of `sessions` in which exactly two are swapped. */
function listSwappedOrders(sessions: UnscheduledSession[]): UnscheduledSession[][] {
  return sessions.flatMap((first, firstIndex) =>
    sessions.slice(0, firstIndex).map((second, secondIndex) => {
      const order = [...sessions];
      order[firstIndex] = second;
      order[secondIndex] = first;
      return order;
    }),
  );
}

function assignDay(
  { weekday, template, type, loadedMuscles }: UnscheduledSession,
  { date, dayIndex }: Day,
): ScheduledSession {
  return { weekday, template, type, loadedMuscles, date, dayIndex };
}

function scheduleNamedSessions(sessions: UnscheduledSession[], days: Day[]): ScheduledSession[] {
  if (uniq(sessions.map(({ weekday }) => weekday)).length < sessions.length) {
    throw new UnfulfillableRequestError(
      'I plan one session a day. Which day should each one be on?',
    );
  }
  return sessions.map((session) => {
    const day = days.find(({ date }) => getWeekday(date) === session.weekday);
    if (day) return assignDay(session, day);
    throw new UnfulfillableRequestError(
      `${capitalize(session.weekday ?? '')} isn’t among the days left to plan. Try another day, or next week.`,
    );
  });
}

function findBestSchedule(
  sessions: UnscheduledSession[],
  days: Day[],
  existingDays: TrainingDay[],
): ScheduledSession[] | undefined {
  const [namedSessions, openSessions] = partition(sessions, ({ weekday }) => weekday !== null);
  const fixedSchedule = scheduleNamedSessions(namedSessions, days);
  const openDays = differenceBy(days, fixedSchedule, ({ date }) => date);
  const combinations = listCombinations(openDays, openSessions.length);

  const candidates = [openSessions, ...listSwappedOrders(openSessions)].flatMap((order) =>
    combinations.map((combination) => {
      const schedule = [...fixedSchedule, ...zipWith(order, combination, assignDay)];
      const orderCost = order === openSessions ? 0 : REORDERING_COST;
      return { schedule, cost: computeScheduleCost(schedule, existingDays) + orderCost };
    }),
  );
  return minBy(candidates, ({ cost }) => cost)?.schedule;
}

/**
 * Gives each session its own date, and returns them in date order.
 *
 * @throws UnfulfillableRequestError when the allowed days cannot hold the sessions.
 */
export function scheduleSessions(
  drafts: SessionDraft[],
  { period, excludedWeekdays }: PlanRequest,
  today: LocalDate,
  otherWorkouts: (PlannedWorkout | Workout)[],
): ScheduledSession[] {
  const { firstDate, lastDate } = getPeriodRange(period, today);
  const days = listDates({ firstDate, lastDate })
    .map((date, dayIndex) => ({ date, dayIndex }))
    .filter(({ date }) => !excludedWeekdays.includes(getWeekday(date)));
  const [dateBefore, dateAfter] = [addDays(firstDate, -1), addDays(lastDate, 1)];
  const existingDays = otherWorkouts
    .filter(({ date }) => date >= dateBefore && date <= dateAfter)
    .map((workout) => ({
      dayIndex: countDaysBetween(firstDate, workout.date),
      type: workout.type,
      loadedMuscles: listLoadedMuscles(workout),
    }));
  const sessions = drafts.map((draft) => ({
    ...draft,
    type: draft.template.type,
    loadedMuscles: listLoadedMuscles(draft.template),
  }));

  const bestSchedule = findBestSchedule(sessions, days, existingDays);
  if (bestSchedule) return sortBy(bestSchedule, ['date']);
  throw new UnfulfillableRequestError(
    `That’s ${pluralize('session', sessions.length, true)} for ${pluralize('day', days.length, true)}, and I plan one a day. Try fewer sessions or more days.`,
  );
}
