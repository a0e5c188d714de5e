import { draftDelete } from '@workout-meal-log/domain/changes';
import { commitChanges } from '@workout-meal-log/mobile/src/database/commitChanges';
import {
  discardWorkout,
  finishWorkout,
} from '@workout-meal-log/mobile/src/features/player/store/endWorkout';
import { invariant } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { buildHoldStep, buildRunStep } from '../builders/player';
import { disableWrites, readAllRows } from '../support/testLog';
import { createWatchPair, startSharedWorkout, type WatchPair } from '../support/watchPair';

const DAY_SEC = 86_400;

function finishOneSetOnWatch(pair: WatchPair) {
  pair.advanceClock(600);
  pair.tapWatch({ type: 'completeSet' }, { type: 'finish' });
}

function listLoggedSetStates({ log }: WatchPair) {
  return readAllRows(log, 'workout').map(({ sets }) => sets.map(({ done }) => done));
}

describe('Discard', () => {
  test('on the phone ends the workout on a watch that continued out of range', () => {
    const pair = startSharedWorkout();
    discardWorkout(pair.log);
    pair.tapWatch({ type: 'completeSet' });

    pair.synchronize();

    expect(pair.getWatch()).toMatchObject({ workout: null, summary: null, pendingEvents: [] });
    expect(pair.getPhoneWorkout()).toBeNull();
  });

  test('on the watch ends the workout on the phone', () => {
    const pair = startSharedWorkout();

    pair.tapWatch({ type: 'completeSet' }, { type: 'discard' });
    pair.synchronize();

    expect(pair.getPhoneWorkout()).toBeNull();
    expect(readAllRows(pair.log, 'workout')).toEqual([]);
  });

  test('of a workout that the phone never had marks its plan as discarded', () => {
    const pair = createWatchPair();
    pair.startOnWatch();

    pair.tapWatch({ type: 'discard' });
    pair.synchronize();

    expect(readAllRows(pair.log, 'plannedWorkout')).toMatchObject([{ status: 'discarded' }]);
  });

  test('that arrives late does not end the next workout', () => {
    const pair = startSharedWorkout();
    pair.tapWatch({ type: 'discard' });
    discardWorkout(pair.log);
    pair.startOnPhone();

    pair.synchronize();

    expect(pair.getPhoneWorkout()).not.toBeNull();
    expect(pair.getWatch().workout?.id).toBe(pair.getPhoneWorkout()?.workoutId);
  });

  test('is not undone by an older snapshot', () => {
    const pair = startSharedWorkout();
    const olderSnapshot = pair.createSnapshot();
    pair.tapWatch({ type: 'discard' });
    pair.synchronize();

    pair.deliverSnapshot(olderSnapshot);

    expect(pair.getWatch().workout).toBeNull();
  });
});

describe('Finish on the watch', () => {
  test('is logged with its own date and duration when it arrives a day later', () => {
    const pair = createWatchPair();
    pair.startOnWatch();
    finishOneSetOnWatch(pair);

    pair.advanceClock(DAY_SEC);
    pair.synchronize();

    expect(readAllRows(pair.log, 'workout')).toMatchObject([
      { date: '2026-06-10', durationSec: 600, plannedId: pair.plan.id },
    ]);
  });

  test('is logged while another workout stays in progress on the phone', () => {
    const pair = createWatchPair();
    pair.startOnWatch();
    finishOneSetOnWatch(pair);
    pair.startOnPhone();

    pair.synchronize();
    pair.restartPhone();

    expect(listLoggedSetStates(pair)).toEqual([[true, false, false]]);
    expect(pair.getPhoneWorkout()).not.toBeNull();
  });

  test('is logged after its plan was deleted', () => {
    const pair = createWatchPair();
    pair.startOnWatch();
    finishOneSetOnWatch(pair);
    commitChanges(pair.log, [draftDelete('plannedWorkout', pair.plan)]);

    pair.synchronize();

    expect(listLoggedSetStates(pair)).toEqual([[true, false, false]]);
  });

  test('wins over a Discard that the watch had not received', () => {
    const pair = startSharedWorkout();
    finishOneSetOnWatch(pair);
    discardWorkout(pair.log);

    pair.synchronize();

    expect(listLoggedSetStates(pair)).toEqual([[true, false, false]]);
  });

  test('adds its sets to the workout that the phone has also finished', () => {
    const pair = startSharedWorkout();
    finishOneSetOnWatch(pair);
    pair.tapPhone({ type: 'completeSet', setId: 3 });
    finishWorkout(pair.log);

    pair.synchronize();

    expect(listLoggedSetStates(pair)).toEqual([[true, false, true]]);
  });

  test('does not restore a workout that the user has deleted', () => {
    const pair = startSharedWorkout();
    finishOneSetOnWatch(pair);
    finishWorkout(pair.log);
    commitChanges(
      pair.log,
      readAllRows(pair.log, 'workout').map((row) => draftDelete('workout', row)),
    );

    pair.synchronize();

    expect(readAllRows(pair.log, 'workout')).toEqual([]);
  });

  test('stays on the watch while the phone cannot write', () => {
    const pair = startSharedWorkout();
    finishOneSetOnWatch(pair);
    disableWrites(pair.log);

    expect(() => pair.deliverEvents()).toThrow('readonly database');
    pair.deliverSnapshot();

    expect(pair.getWatch().pendingEvents).toMatchObject([{ type: 'finish' }]);
  });

  test('does not log the holds that the phone’s timers completed after it', () => {
    const pair = startSharedWorkout({ type: 'hold', steps: [buildHoldStep(3)] });
    pair.tapWatch({ type: 'play' });
    pair.synchronize();
    pair.advanceClock(20);
    pair.tapWatch({ type: 'finish' });
    pair.advanceClock(DAY_SEC);
    pair.tapPhone({ type: 'tick' });

    pair.synchronize();

    expect(listLoggedSetStates(pair)).toEqual([[true, false, false]]);
  });

  test('logs the distance and energy of a run', () => {
    const pair = createWatchPair({ type: 'run', steps: [buildRunStep(1)] });
    pair.startOnWatch();
    pair.tapWatch({ type: 'recordTotals', distanceM: 400, kcal: 30 });

    pair.tapWatch({ type: 'recordTotals', distanceM: 950, kcal: 70 }, { type: 'finish' });
    pair.synchronize();

    expect(readAllRows(pair.log, 'workout')).toMatchObject([{ distanceM: 950, kcal: 70 }]);
  });
});

describe('the source of a workout', () => {
  test('is the watch when the phone finishes a workout that the watch records', () => {
    const pair = startSharedWorkout();

    finishWorkout(pair.log);

    expect(readAllRows(pair.log, 'workout')).toMatchObject([{ source: 'watch' }]);
  });

  test('becomes the watch when the phone learns only after Finish that it had joined', () => {
    const pair = createWatchPair();
    pair.startOnPhone();
    pair.deliverSnapshot();
    finishWorkout(pair.log);

    pair.synchronize();

    expect(readAllRows(pair.log, 'workout')).toMatchObject([{ source: 'watch' }]);
  });

  test('becomes the app when the watch fails to save it', () => {
    const pair = startSharedWorkout();
    finishOneSetOnWatch(pair);
    pair.synchronize();
    const { summary } = pair.getWatch();
    invariant(summary, 'The watch has no summary after Finish');

    pair.tapWatch({ type: 'reportFailedSave', summary });
    pair.synchronize();

    expect(readAllRows(pair.log, 'workout')).toMatchObject([{ source: 'app' }]);
  });
});
