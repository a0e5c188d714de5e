import { randomUUID } from 'node:crypto';

import {
  type CoachCardOf,
  compareWorkouts,
  describeDate,
  type SessionRecord,
  type WorkoutComparison,
} from '@workout-meal-log/domain/coach';
import { UnfulfillableRequestError } from '@workout-meal-log/domain/planner';
import type { WorkoutSamples } from '@workout-meal-log/domain/workouts';
import { compact, lowerFirst } from 'es-toolkit';
import { z } from 'zod';

import { describeAttribution } from '../attribution';
import { daySchema, resolveDay } from '../dayInput';
import { readRowById, readRowsOfDate, readWorkoutHeaders, type WorkoutHeader } from '../logQueries';
import { createReply, defineTool } from '../logTool';
import { filterByName, workoutNameSchema } from '../nameInput';
import type { UserLog } from '../userLog';

const SEARCHED_WORKOUT_COUNT = 200;
const MISSING_WORKOUT_TEXT =
  'I couldn’t find that workout in your log. Once you’ve logged it twice, I can compare them.';

interface Session extends SessionRecord {
  samples: WorkoutSamples | null;
}

/** Returns the workouts of `day`, or the latest ones for `null`, newest first. */
async function readCandidates(log: UserLog, day: string | null): Promise<WorkoutHeader[]> {
  const lastDate = resolveDay(day ?? 'today', log.today, 'past');
  const workouts = await readWorkoutHeaders(log, lastDate, SEARCHED_WORKOUT_COUNT);
  return workouts.filter(({ date }) => day === null || date === lastDate);
}

/** Prefers another session with the same title to one that only has the same type. */
export async function findOtherSession(
  log: UserLog,
  workout: WorkoutHeader,
  day: string | null,
): Promise<WorkoutHeader | undefined> {
  const candidates = await (day === null
    ? readWorkoutHeaders(log, workout.date, SEARCHED_WORKOUT_COUNT)
    : readCandidates(log, day));
  const sessions = candidates.filter(({ id, type }) => id !== workout.id && type === workout.type);
  const sameTitleSession = sessions.find(({ title }) => title === workout.title);
  // The type `other` covers unrelated sports.
  return sameTitleSession ?? (workout.type === 'other' ? undefined : sessions[0]);
}

async function readSession(log: UserLog, { id, date }: WorkoutHeader): Promise<Session> {
  const [workout, samples, nights] = await Promise.all([
    readRowById(log, 'workout', id),
    readRowById(log, 'workoutSamples', id),
    readRowsOfDate(log, 'sleepNight', date),
  ]);
  if (!workout) throw new UnfulfillableRequestError(MISSING_WORKOUT_TEXT);
  return { workout, samples, heartRates: samples?.heartRates ?? [], nights };
}

export async function readComparison(
  log: UserLog,
  workout: WorkoutHeader,
  otherWorkout: WorkoutHeader,
): Promise<Pick<CoachCardOf<'comparison'>, 'comparison' | 'attribution'>> {
  const sessions = await Promise.all([readSession(log, workout), readSession(log, otherWorkout)]);
  const sourceRows = sessions.flatMap((session) => compact([session.workout, session.samples]));
  return {
    comparison: compareWorkouts(...sessions, log),
    attribution: describeAttribution(sourceRows),
  };
}

function describeHeartRateChange({ earlier, later }: WorkoutComparison): string | null {
  if (earlier.averageBpm === null || later.averageBpm === null) return null;
  const changeBpm = later.averageBpm - earlier.averageBpm;
  if (changeBpm === 0) return 'Your heart rate was the same.';
  return `Your heart rate was ${Math.abs(changeBpm)}\u00A0bpm ${changeBpm < 0 ? 'lower' : 'higher'}.`;
}

function describeComparison(comparison: WorkoutComparison): string {
  const { earlier, later, headline, sleepSummary } = comparison;
  return compact([
    `${later.title}, compared with ${describeDate(earlier.date)}: ${lowerFirst(headline)}.`,
    sleepSummary,
    describeHeartRateChange(comparison),
  ]).join(' ');
}

export const compareWorkoutsTool = defineTool({
  name: 'compareWorkouts',
  description:
    'Compare a logged workout with an earlier one, with heart rate and the sleep before each.',
  inputSchema: z.object({
    workout: workoutNameSchema,
    day: daySchema.describe('null for the latest'),
    otherDay: daySchema.describe('null for the one before'),
  }),
  async run(input, context) {
    const [workout] = filterByName(await readCandidates(context, input.day), input.workout);
    if (!workout) return createReply(MISSING_WORKOUT_TEXT);

    const otherWorkout = await findOtherSession(context, workout, input.otherDay);
    if (!otherWorkout)
      return createReply(`I couldn’t find a second session to compare ${workout.title} with.`);

    const { comparison, attribution } = await readComparison(context, workout, otherWorkout);
    return createReply(describeComparison(comparison), {
      id: randomUUID(),
      kind: 'comparison',
      comparison,
      attribution,
    });
  },
});
