import type { ComparedSession } from '@workout-meal-log/domain/coach';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import { findOtherSession, readComparison, ToolInputError, type UserLog } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { idInputSchema, requireEntry } from '../inputs/idInput';
import { createNightView } from '../views/entryViews';
import { createPaceView, formatDistance, formatWeight } from '../views/quantities';

function createSessionView(session: ComparedSession, log: UserLog): object {
  return {
    ...pick(session, ['id', 'date', 'title', 'type', 'durationSec', 'averageBpm']),
    distance: formatDistance(session.distanceM, log.units),
    ...createPaceView(session.type, session.paceSecPerKm, log.units),
    volume: formatWeight(session.volumeKg, log.units),
    workingSetCount: session.workingSetCount || null,
    sleepBefore: session.night && createNightView(session.night, log),
  };
}

export const compareWorkoutsTool = defineReadTool({
  name: 'compare_workouts',
  title: 'Compare two workouts',
  description:
    'Compares two completed workouts: time, pace, weight lifted, average heart rate, and the sleep of the night before each. The summary describes the later one relative to the earlier. get_workout has the splits and the full heart-rate series of each.',
  inputSchema: z.strictObject({
    id: idInputSchema,
    otherId: idInputSchema
      .optional()
      .describe('Default: the previous workout with the same title, or else the same type'),
  }),
  async read({ id, otherId }, log) {
    const workout = await requireEntry(log, 'workout', id);
    const otherWorkout = await (otherId
      ? requireEntry(log, 'workout', otherId)
      : findOtherSession(log, workout, null));
    if (!otherWorkout) {
      throw new ToolInputError('No earlier workout is similar. Take otherId from list_workouts.');
    }

    const { comparison, attribution } = await readComparison(log, workout, otherWorkout);
    return {
      summary: `${comparison.headline}. ${comparison.sleepSummary}`,
      earlier: createSessionView(comparison.earlier, log),
      later: createSessionView(comparison.later, log),
      attribution,
    };
  },
});
