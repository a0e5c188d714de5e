import { compact, difference } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readAllRows } from '../support/testLog';
import { commandsArbitrary, runSimulation } from './watchSimulation';

const PROPERTY_OPTIONS = { seed: 20_260_610, numRuns: 60 };

function assertProperty(checkResult: (simulation: ReturnType<typeof runSimulation>) => void) {
  fc.assert(
    fc.property(commandsArbitrary, (commands) => checkResult(runSimulation(commands))),
    PROPERTY_OPTIONS,
  );
}

describe('after delayed, repeated, reordered and lost messages', () => {
  test('both devices have the same workout', () => {
    assertProperty(({ pair }) => {
      pair.tapPhone({ type: 'tick' });

      expect(pair.getWatch().workout).toEqual(pair.createSnapshot().workout);
    });
  });

  test('every event is acknowledged', () => {
    assertProperty(({ pair }) => {
      expect(pair.getWatch().pendingEvents).toEqual([]);
    });
  });

  test('the log has exactly the workouts that either device finished', () => {
    assertProperty(({ pair, endedIds }) => {
      const loggedIds = readAllRows(pair.log, 'workout').map(({ id }) => id);

      expect(new Set(loggedIds)).toEqual(endedIds.finish);
    });
  });

  test('a workout is in progress exactly if neither device ended it', () => {
    assertProperty(({ pair, startedIds, endedIds }) => {
      const openIds = difference([...startedIds], [...endedIds.finish, ...endedIds.discard]);

      expect(compact([pair.getPhoneWorkout()?.workoutId])).toEqual(openIds);
    });
  });

  test('a workout has the source watch exactly if the watch saved it, once', () => {
    assertProperty(({ pair }) => {
      const watchWorkouts = readAllRows(pair.log, 'workout').filter(
        ({ source }) => source === 'watch',
      );

      expect(watchWorkouts.map(({ id }) => id)).toEqual(pair.savedWorkoutIds.toSorted());
    });
  });
});
