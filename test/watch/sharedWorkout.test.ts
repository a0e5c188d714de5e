import { draftSave } from '@workout-meal-log/domain/changes';
import { commitChanges } from '@workout-meal-log/mobile/src/database/commitChanges';
import { discardWorkout } from '@workout-meal-log/mobile/src/features/player/store/endWorkout';
import { expect, test } from 'vitest';

import { buildHoldStep, buildLiftStep, buildRunStep, toTimeMs } from '../builders/player';
import { createWatchPair, startSharedWorkout } from '../support/watchPair';

test('a workout that starts on the watch opens on the phone with the notes of its plan', () => {
  const pair = createWatchPair({ steps: [buildLiftStep(3, { notes: 'Pause on the chest' })] });

  pair.startOnWatch();
  pair.synchronize();

  expect(pair.getPhoneWorkout()).toMatchObject({
    plannedId: pair.plan.id,
    steps: [{ notes: 'Pause on the chest' }],
  });
});

test('the phone takes the watch’s sets when the plan has changed in the meantime', () => {
  const pair = createWatchPair();
  pair.startOnWatch();
  commitChanges(pair.log, [
    draftSave('plannedWorkout', pair.plan, { ...pair.plan, steps: [buildHoldStep(1)] }),
  ]);

  pair.synchronize();

  expect(pair.listPhoneSets().map(({ weightKg }) => weightKg)).toEqual([80, 80, 80]);
});

test('a run that starts on the watch leaves the phone’s GPS off', () => {
  const pair = createWatchPair({ type: 'run', steps: [buildRunStep(2)] });

  pair.startOnWatch();
  pair.synchronize();

  expect(pair.getPhoneWorkout()).toMatchObject({ locationMode: 'watch', pausedAtMs: null });
});

test('a run does not open on the watch before its clock starts', () => {
  const pair = startSharedWorkout({ type: 'run', steps: [buildRunStep(2)] });

  expect(pair.getWatch().workout).toBeNull();
});

test('a set completed on the watch starts the rest on the phone', () => {
  const pair = startSharedWorkout();
  pair.tapWatch({ type: 'completeSet' });

  pair.advanceClock(10);
  pair.synchronize();

  expect(pair.getPhoneWorkout()).toMatchObject({
    currentSetId: 2,
    timer: { endsAtMs: toTimeMs(90) },
  });
});

test('a set edited on the phone changes on the watch', () => {
  const pair = startSharedWorkout();

  pair.tapPhone({ type: 'editSet', setId: 1, changes: { reps: 8 } });
  pair.synchronize();

  expect(pair.getWatch().workout?.sets[0]?.reps).toBe(8);
});

test('sets completed on both devices out of range are all kept', () => {
  const pair = startSharedWorkout();
  pair.tapWatch({ type: 'completeSet' });
  pair.tapPhone({ type: 'completeSet', setId: 3 });

  pair.synchronize();

  expect(pair.getWatch().workout?.sets.map(({ status }) => status)).toEqual([
    'done',
    'pending',
    'done',
  ]);
});

test('a late Skip does not undo a set that the phone completed', () => {
  const pair = startSharedWorkout();
  pair.tapWatch({ type: 'skip' });
  pair.tapPhone({ type: 'completeSet', setId: 1 });

  pair.synchronize();

  expect(pair.listPhoneSets()[0]?.status).toBe('done');
});

test('a late event does not move the phone back to a set that it has completed', () => {
  const pair = startSharedWorkout();
  pair.tapWatch({ type: 'completeSet' });
  pair.tapPhone({ type: 'completeSet', setId: 1 });
  pair.tapPhone({ type: 'completeSet', setId: 2 });

  pair.synchronize();

  expect(pair.getPhoneWorkout()?.currentSetId).toBe(3);
});

test('a repeated event does not complete a set that the phone has reopened', () => {
  const pair = startSharedWorkout();
  pair.tapWatch({ type: 'completeSet' });
  const events = pair.getWatch().pendingEvents;
  pair.deliverEvents(events);
  pair.tapPhone({ type: 'reopenSet', setId: 1 });

  pair.deliverEvents(events);

  expect(pair.listPhoneSets()[0]?.status).toBe('pending');
});

test('a late event does not complete another exercise that has reused its set id', () => {
  const pair = startSharedWorkout();
  pair.tapWatch({ type: 'completeSet' });
  pair.tapPhone({ type: 'removeStep', stepId: 1 });
  pair.tapPhone({ type: 'addSteps', steps: [buildHoldStep(1)] });

  pair.synchronize();

  expect(pair.listPhoneSets()).toMatchObject([{ id: 1, status: 'pending' }]);
});

test('the watch’s workout opens on the phone once the phone’s own has ended', () => {
  const pair = createWatchPair();
  pair.startOnWatch();
  pair.tapWatch({ type: 'completeSet' });
  pair.startOnPhone();
  pair.synchronize();

  discardWorkout(pair.log);
  pair.synchronize();

  expect(pair.listPhoneSets().map(({ status }) => status)).toEqual(['done', 'pending', 'pending']);
});
