import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import discard from './examples/discard.json';
import finish from './examples/finish.json';
import heartRate from './examples/heartRate.json';
import snapshot from './examples/snapshot.json';
import snapshotRequest from './examples/snapshotRequest.json';
import update from './examples/update.json';
import { MAX_WATCH_SET_COUNT, watchMessageSchema } from './messages';

function buildUpdate(setCount: number, setFields = {}) {
  const sets = range(setCount).map((id) => ({ ...update.workout.sets[0], id, ...setFields }));
  return { ...update, workout: { ...update.workout, sets }, changedSetIds: range(setCount) };
}

test.each([snapshot, update, finish, discard, heartRate, snapshotRequest])(
  'accepts the $type example with all of its fields',
  (example) => {
    expect(watchMessageSchema.parse(example)).toMatchObject(example);
  },
);

test('reads a field that Swift omitted as null', () => {
  expect(watchMessageSchema.parse(update)).toMatchObject({
    workout: { progress: { pausedAtMs: null } },
  });
});

test('rejects a weight that the log cannot store', () => {
  expect(watchMessageSchema.safeParse(buildUpdate(1, { weightKg: -5 })).success).toBe(false);
});

test('rejects more sets than the watch is sent', () => {
  expect(watchMessageSchema.safeParse(buildUpdate(201)).success).toBe(false);
});

test('keeps an event of the most sets within the size limit of a message', () => {
  const name = {
    exerciseId: 'single-leg-romanian-deadlift',
    title: 'Single-leg Romanian deadlift',
  };

  const json = JSON.stringify(buildUpdate(MAX_WATCH_SET_COUNT, name));

  expect(Buffer.byteLength(json)).toBeLessThan(65_536);
});
