import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { readCoachHistory, requestAdjustment } from '@workout-meal-log/test/support/coachClient';
import { test } from '@workout-meal-log/test/support/coachTest';
import { pushDrafts } from '@workout-meal-log/test/support/testUser';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

const DONE_PLAN = buildPlannedWorkout({ status: 'done' });
const WORKOUT = buildWorkout({ plannedId: DONE_PLAN.id, sets: [buildSet()] });
const DRAFTS = [
  draftCreate('plannedWorkout', DONE_PLAN),
  draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-13' })),
  draftCreate('workout', WORKOUT),
];

test('proposes a heavier load after a completed plan', async ({ subscriber }) => {
  await pushDrafts(subscriber, DRAFTS);

  const { message } = await requestAdjustment(subscriber, WORKOUT.id);

  expect(message).toHaveProperty('cards.0.updates.0.after.steps.0.sets.0.weightKg', 82.5);
});

test('does not call the model', async ({ model, subscriber }) => {
  await pushDrafts(subscriber, DRAFTS);

  await requestAdjustment(subscriber, WORKOUT.id);

  expect(model).not.toHaveBeenCalled();
});

test('stores one chat message for repeated requests', async ({ subscriber }) => {
  await pushDrafts(subscriber, DRAFTS);

  await Promise.all(range(3).map(() => requestAdjustment(subscriber, WORKOUT.id)));

  expect((await readCoachHistory(subscriber)).messages).toHaveLength(1);
});

test('returns no message for an unplanned workout', async ({ subscriber }) => {
  await pushDrafts(subscriber, [draftCreate('workout', { ...WORKOUT, plannedId: null })]);

  expect(await requestAdjustment(subscriber, WORKOUT.id)).toEqual({ message: null });
});

test('requires the coach tier', async ({ user }) => {
  await pushDrafts(user, DRAFTS);

  await expect(requestAdjustment(user, WORKOUT.id)).rejects.toMatchObject({
    code: 'subscriptionRequired',
  });
});

test('does not find the workout of another user', async ({ subscriber, user }) => {
  await pushDrafts(user, DRAFTS);

  await expect(requestAdjustment(subscriber, WORKOUT.id)).rejects.toMatchObject({
    code: 'notFound',
  });
});
