import {
  countDaysBetween,
  type Instant,
  type LocalDate,
  localDateSchema,
  type LocalTime,
  localTimeSchema,
  moveByDays,
  moveToDate,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
  toInstant,
  toLocalDateTime,
} from '@workout-meal-log/domain/dates';
import { nameSchema, textSchema } from '@workout-meal-log/domain/fields';
import { isEnduranceType } from '@workout-meal-log/domain/player';
import {
  createOptionalNumberInputSchema,
  type DisplayUnits,
  formatNumberInput,
  type Unit,
  UNITS,
} from '@workout-meal-log/domain/units';
import {
  DISTANCE_RANGE_M,
  DURATION_RANGE_SEC,
  type SetLog,
  setLogSchema,
  type Workout,
  WORKOUT_TYPES,
  type WorkoutType,
} from '@workout-meal-log/domain/workouts';
import { z } from 'zod';

const DEFAULT_DURATION_SEC = 45 * SECONDS_PER_MINUTE;
const SECOND_UNIT: Unit = { symbol: 's', storedValuePerUnit: 1, maxFractionDigits: 0 };
const SECONDS_RANGE = { min: 0, max: SECONDS_PER_MINUTE - 1 };

/** The title of a workout that is saved without one. */
export const DEFAULT_TITLES: Record<WorkoutType, string> = {
  strength: 'Strength workout',
  run: 'Run',
  ride: 'Ride',
  yoga: 'Yoga',
  hold: 'Holds',
  other: 'Workout',
};

/** The fields as typed, in the user's units. `sets` holds stored values. */
export interface WorkoutInput {
  type: WorkoutType;
  title: string;
  date: LocalDate;
  time: LocalTime;
  minutes: string;
  seconds: string;
  distance: string;
  notes: string;
  sets: SetLog[];
}

interface InputContext {
  units: DisplayUnits;
  timeZone: string;
}

/** Returns the initial values of a new workout. It ends at the time of `now` and starts on `date`. */
export function createDefaultWorkout(
  id: string,
  date: LocalDate,
  now: Instant,
  timeZone: string,
): Workout {
  const endMs = Date.parse(moveToDate(now, date, timeZone));
  const midnightMs = Date.parse(toInstant({ date, time: '00:00' }, timeZone));
  const startMs = Math.max(midnightMs, endMs - DEFAULT_DURATION_SEC * MS_PER_SECOND);
  return {
    id,
    plannedId: null,
    type: 'strength',
    title: '',
    notes: '',
    date,
    startedAt: new Date(startMs).toISOString(),
    durationSec: DEFAULT_DURATION_SEC,
    distanceM: null,
    kcal: null,
    sets: [],
    source: 'app',
    sourceName: null,
  };
}

/** Runs and rides have both fields. Other types have those that hold a value, so none is hidden. */
export function getOptionalFields(
  { type, seconds, distance }: Pick<WorkoutInput, 'type' | 'seconds' | 'distance'>,
  initialWorkout: Workout,
): { hasSeconds: boolean; hasDistance: boolean } {
  const hasStoredSeconds = initialWorkout.durationSec % SECONDS_PER_MINUTE !== 0;
  return {
    hasSeconds: isEnduranceType(type) || seconds !== '' || hasStoredSeconds,
    hasDistance: isEnduranceType(type) || distance !== '' || initialWorkout.distanceM !== null,
  };
}

export function createWorkoutInput(
  workout: Workout,
  { units, timeZone }: InputContext,
): WorkoutInput {
  const seconds = workout.durationSec % SECONDS_PER_MINUTE;
  return {
    type: workout.type,
    title: workout.title,
    date: workout.date,
    time: toLocalDateTime(workout.startedAt, timeZone).time,
    minutes: formatNumberInput(workout.durationSec - seconds, UNITS.minute),
    seconds: seconds === 0 ? '' : String(seconds),
    distance: formatNumberInput(workout.distanceM, units.distance),
    notes: workout.notes,
    sets: workout.sets,
  };
}

/** An unchanged date and time keep the stored instant, with its seconds and its UTC offset. */
function resolveStart(
  start: Pick<WorkoutInput, 'date' | 'time'>,
  initialWorkout: Workout,
  timeZone: string,
): Instant {
  const dayCount = countDaysBetween(initialWorkout.date, start.date);
  const movedStart = moveByDays(initialWorkout.startedAt, dayCount, timeZone);
  const { date, time } = toLocalDateTime(movedStart, timeZone);
  return start.time === time ? movedStart : toInstant({ date, time: start.time }, timeZone);
}

/** Converts the typed fields to a copy of `initialWorkout` in which only the edited values differ. */
export function createWorkoutFormSchema(
  initialWorkout: Workout,
  { units, timeZone }: InputContext,
): z.ZodType<Workout, WorkoutInput> {
  // An imported workout may have no duration, and must remain editable.
  const minDurationSec = Math.min(1, initialWorkout.durationSec);
  return z
    .object({
      type: z.enum(WORKOUT_TYPES),
      title: z
        .string()
        .trim()
        .transform((title) => title || null)
        .pipe(nameSchema.nullable()),
      date: localDateSchema,
      time: localTimeSchema,
      minutes: createOptionalNumberInputSchema({ unit: UNITS.minute, range: DURATION_RANGE_SEC }),
      seconds: createOptionalNumberInputSchema({ unit: SECOND_UNIT, range: SECONDS_RANGE }),
      distance: createOptionalNumberInputSchema({
        unit: units.distance,
        range: DISTANCE_RANGE_M,
        initialValue: initialWorkout.distanceM,
      }),
      notes: textSchema,
      sets: z.array(setLogSchema),
    })
    .transform((input) => ({
      ...initialWorkout,
      type: input.type,
      title: input.title ?? DEFAULT_TITLES[input.type],
      date: input.date,
      startedAt: resolveStart(input, initialWorkout, timeZone),
      durationSec: (input.minutes ?? 0) + (input.seconds ?? 0),
      distanceM: input.distance,
      notes: input.notes,
      sets: input.sets,
    }))
    .refine(({ durationSec }) => durationSec >= minDurationSec, {
      path: ['minutes'],
      error: 'Enter how long the workout took',
    })
    .refine(({ durationSec }) => durationSec <= DURATION_RANGE_SEC.max, {
      path: ['minutes'],
      error: 'Enter a shorter duration',
    });
}
