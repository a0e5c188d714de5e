import type { BodyMetric } from '@workout-meal-log/domain/body';
import { draftCreate, draftDelete, draftSave, draftUndo } from '@workout-meal-log/domain/changes';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildChange } from '@workout-meal-log/test/builders/changes';
import {
  buildSet,
  buildWorkout,
  buildWorkoutSamples,
} from '@workout-meal-log/test/builders/workouts';
import { test } from '@workout-meal-log/test/support/serverTest';
import { readServerRows } from '@workout-meal-log/test/support/testServer';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

const metric = buildBodyMetric({ weightKg: 80 });

function buildCreation(overrides: Partial<BodyMetric> = {}) {
  return buildChange(draftCreate('bodyMetric', buildBodyMetric(overrides)));
}

function buildWeightEdit(fromKg: number, toKg: number) {
  return buildChange(
    draftSave('bodyMetric', { ...metric, weightKg: fromKg }, { ...metric, weightKg: toKg }),
  );
}

test('returns pushed changes in order with their sequence', async ({ user }) => {
  const [firstChange, secondChange] = [buildCreation(), buildCreation()];

  await user.pushChanges([firstChange, secondChange]);

  expect((await user.pullPage()).changes).toEqual([
    { sequence: 1, change: firstChange },
    { sequence: 2, change: secondChange },
  ]);
});

test('stores a change once when it is pushed concurrently', async ({ user }) => {
  const change = buildCreation();

  await Promise.all(range(8).map(() => user.pushChanges([change])));

  expect((await user.pullPage()).lastSequence).toBe(1);
});

test.for([
  ['a value out of range', buildCreation({ weightKg: -5 })],
  ['the actor assistant', { ...buildCreation(), actor: 'assistant' }],
  ['a row whose id is not the entity id', { ...buildCreation(), after: metric }],
  ['an operation that contradicts its rows', { ...buildCreation(), operation: 'delete' }],
  ['an unknown entity', { ...buildCreation(), entity: 'users' }],
  ['a NUL character', buildChange(draftCreate('workout', buildWorkout({ notes: 'a\0b' })))],
] as const)(
  'rejects a change with %s and applies the next',
  async ([, invalidChange], { user }) => {
    const { rejections } = await user.pushChanges([invalidChange, buildCreation()]);

    expect(rejections).toEqual([{ changeId: invalidChange.id, reason: 'invalid' }]);
    expect((await user.pullPage()).lastSequence).toBe(1);
  },
);

test('stores text exactly as it was typed', async ({ server, user }) => {
  const workout = buildWorkout({ title: `'); drop table workouts; -- "\\ 💪`, notes: '{"a":1}' });

  await user.pushChanges([buildChange(draftCreate('workout', workout))]);

  expect(await readServerRows(server, user, 'workout')).toEqual([workout]);
});

test('rejects an undo when the row was changed later', async ({ user }) => {
  const creation = buildChange(draftCreate('bodyMetric', metric));
  const undo = buildChange(draftUndo(creation));

  const { rejections } = await user.pushChanges([creation, buildWeightEdit(80, 79), undo]);

  expect(rejections).toEqual([{ changeId: undo.id, reason: 'staleUndo' }]);
});

test('rejects a stale undo again when its push is repeated', async ({ server, user }) => {
  const edit = buildWeightEdit(80, 79);
  await user.pushChanges([
    buildChange(draftCreate('bodyMetric', metric)),
    edit,
    buildWeightEdit(79, 78),
  ]);
  const page = [buildChange(draftUndo(edit)), buildWeightEdit(80, 79)];
  await user.pushChanges(page);

  await user.pushChanges(page);

  expect(await readServerRows(server, user, 'bodyMetric')).toMatchObject([{ weightKg: 79 }]);
});

test('restores the value that the server saw before the undone change', async ({
  server,
  user,
}) => {
  await user.pushChanges([buildChange(draftCreate('bodyMetric', metric)), buildWeightEdit(80, 79)]);
  const outdatedEdit = buildWeightEdit(80, 75);

  await user.pushChanges([outdatedEdit, buildChange(draftUndo(outdatedEdit))]);

  expect(await readServerRows(server, user, 'bodyMetric')).toMatchObject([{ weightKg: 79 }]);
});

test('ignores an automatic create of a row that was deleted', async ({ server, user }) => {
  const draft = draftCreate('bodyMetric', metric);
  await user.pushChanges([buildChange(draft), buildChange(draftDelete('bodyMetric', metric))]);

  await user.pushChanges([buildChange(draft, { actor: 'health' })]);

  expect(await readServerRows(server, user, 'bodyMetric')).toEqual([]);
});

test('refuses a push of more than 500 changes and names the limit', async ({ user }) => {
  const changes = range(501).map(() => buildCreation());

  await expect(user.pushChanges(changes)).rejects.toThrow('<=500 items');
});

test('rejects a series of more than 20,000 samples', async ({ user }) => {
  const heartRates = range(20_001).map((offsetSec) => ({ offsetSec, bpm: 120 }));
  const change = buildChange(draftCreate('workoutSamples', buildWorkoutSamples({ heartRates })));

  const { rejections } = await user.pushChanges([change]);

  expect(rejections).toEqual([{ changeId: change.id, reason: 'invalid' }]);
});

test('ends a pull page at 500 changes', async ({ user }) => {
  await user.pushChanges(range(500).map(() => buildCreation()));
  await user.pushChanges([buildCreation()]);

  expect((await user.pullPage()).changes).toHaveLength(500);
});

test('ends a pull page before it exceeds 8 MB', async ({ user }) => {
  const threeMegabytesOfSets = range(750).map(() => buildSet({ notes: 'x'.repeat(3900) }));
  const workouts = range(3).map(() => buildWorkout({ sets: threeMegabytesOfSets }));
  for (const workout of workouts)
    await user.pushChanges([buildChange(draftCreate('workout', workout))]);

  expect((await user.pullPage()).changes).toHaveLength(2);
});
