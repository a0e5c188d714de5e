import { createRestStep } from '@workout-meal-log/domain/plans';
import { listSendableEvents, listStartablePlans } from '@workout-meal-log/domain/watch';
import { expect, test } from 'vitest';

import { buildHoldStep, buildLiftStep, buildRunStep, toTimeMs } from '../builders/player';
import { createWatchPair, startSharedWorkout } from '../support/watchPair';

test('offers tomorrow’s plan only from tomorrow', () => {
  const watch = createWatchPair({ date: '2026-06-11' }).getWatch();

  expect(listStartablePlans(watch, '2026-06-10')).toHaveLength(0);
  expect(listStartablePlans(watch, '2026-06-11')).toHaveLength(1);
});

test('does not offer a plan again that it finished out of range', () => {
  const pair = createWatchPair();
  pair.startOnWatch();

  pair.tapWatch({ type: 'completeSet' }, { type: 'finish' });

  expect(listStartablePlans(pair.getWatch(), '2026-06-10')).toEqual([]);
});

test('leaves a workout of more than 200 sets on the phone', () => {
  const pair = startSharedWorkout({
    steps: [buildLiftStep(100), buildLiftStep(100), buildLiftStep(1)],
  });

  expect(pair.getWatch().workout).toBeNull();
});

test('alternates the sets of a superset', () => {
  const steps = [buildLiftStep(2, { isLinkedToNext: true }), buildHoldStep(2)];

  const { workout } = startSharedWorkout({ steps }).getWatch();

  expect(workout?.sets.map(({ title }) => title)).toEqual([
    'Bench press',
    'Plank',
    'Bench press',
    'Plank',
  ]);
});

test('adds a rest step to the rest after a set', () => {
  const steps = [buildLiftStep(1), createRestStep(30), buildLiftStep(1)];
  const pair = startSharedWorkout({ steps });

  pair.tapWatch({ type: 'completeSet' });

  expect(pair.getWatch().workout?.progress.timer).toMatchObject({
    phase: 'rest',
    endsAtMs: toTimeMs(120),
  });
});

test('passes an edited weight on to the later sets', () => {
  const pair = startSharedWorkout();

  pair.tapWatch({ type: 'completeSet' }, { type: 'editWeight', weightKg: 82.5 });

  expect(pair.getWatch().workout?.sets.map(({ weightKg }) => weightKg)).toEqual([80, 82.5, 82.5]);
});

test('skips a running rest and keeps the set that follows it', () => {
  const pair = startSharedWorkout();

  pair.tapWatch({ type: 'completeSet' }, { type: 'skip' });

  expect(pair.getWatch().workout?.progress).toMatchObject({ currentSetId: 2, timer: null });
});

test('runs the count-ins, holds and rests exactly as the phone does', () => {
  const pair = startSharedWorkout({ type: 'hold', steps: [buildHoldStep(3, { restSec: 20 })] });
  pair.tapPhone({ type: 'play' });
  pair.synchronize();

  pair.advanceClock(140);
  pair.tapWatch({ type: 'tick' });
  pair.tapPhone({ type: 'tick' });

  const expectedProgress = { currentSetId: 3, timer: { phase: 'work', endsAtMs: toTimeMs(184) } };
  expect(pair.getWatch().workout?.progress).toMatchObject(expectedProgress);
  expect(pair.getPhoneWorkout()).toMatchObject(expectedProgress);
});

test('excludes a pause from a hold', () => {
  const pair = startSharedWorkout({ type: 'hold', steps: [buildHoldStep(1, { countIn: false })] });
  pair.tapWatch({ type: 'play' }, { type: 'pause' });

  pair.advanceClock(600);
  pair.tapWatch({ type: 'play' });

  expect(pair.getWatch().workout?.progress.timer?.endsAtMs).toBe(toTimeMs(645));
});

test('completes each distance step by the distance since it began', () => {
  const pair = createWatchPair({ type: 'run', steps: [buildRunStep(2)] });
  pair.startOnWatch();

  pair.tapWatch({ type: 'recordTotals', distanceM: 405, kcal: 30 });
  pair.tapWatch({ type: 'recordTotals', distanceM: 800, kcal: 60 });

  expect(pair.getWatch().workout?.sets).toMatchObject([
    { status: 'done', distanceM: 405 },
    { status: 'pending' },
  ]);
});

test('keeps one event for a workout, however many sets it completes out of range', () => {
  const pair = startSharedWorkout();

  pair.tapWatch({ type: 'completeSet' }, { type: 'completeSet' });

  expect(pair.getWatch().pendingEvents).toMatchObject([{ changedSetIds: [1, 2] }]);
});

test('keeps an event that a snapshot does not acknowledge', () => {
  const pair = startSharedWorkout();
  pair.tapWatch({ type: 'completeSet' });

  pair.deliverSnapshot();

  expect(pair.getWatch().pendingEvents).toHaveLength(1);
});

test('keeps its events unsent while another account is signed in', () => {
  const pair = startSharedWorkout();
  pair.tapWatch({ type: 'completeSet' }, { type: 'finish' });

  pair.deliverSnapshot({ ...pair.createSnapshot(), userId: 'user-2', workout: null, receipts: [] });

  expect(listSendableEvents(pair.getWatch())).toEqual([]);
  expect(pair.getWatch().pendingEvents).toHaveLength(1);
});
