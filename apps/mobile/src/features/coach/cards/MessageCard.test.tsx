import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import { type CoachCard, compareWorkouts } from '@workout-meal-log/domain/coach';
import { createExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildFoodCard, buildPlanUpdateCard } from '@workout-meal-log/test/builders/chat';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { renderCoach, sendMessage } from '@workout-meal-log/test/support/screens/coach';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { disableWrites, readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';

const plan = buildPlannedWorkout();
const planCard: CoachCard = { id: randomUUID(), kind: 'plan', plannedWorkouts: [plan] };

async function receiveCard(card: CoachCard, drafts: ChangeDraft[] = []) {
  const app = await renderCoach({ drafts, server: { replyCards: [card] } });
  await sendMessage('My request');
  await screen.findByText('Here you go.');
  return app;
}

async function pressAfterDoubleTapInterval(name: string) {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton(name);
}

test('saves nothing before Accept', async () => {
  const { log } = await receiveCard(buildFoodCard());

  expect(readAllRows(log, 'foodEntry')).toEqual([]);
});

test.each<[string, CoachCard]>([
  ['foodEntry', buildFoodCard()],
  ['plannedWorkout', planCard],
  ['workout', { id: randomUUID(), kind: 'workout', workout: buildWorkout() }],
  ['bodyMetric', { id: randomUUID(), kind: 'bodyMetric', bodyMetric: buildBodyMetric() }],
])('Accept creates a %s by the coach', async (entity, card) => {
  const { log } = await receiveCard(card);

  await pressButton('Accept');

  expect(await screen.findByText(/^Added to your/)).toBeOnTheScreen();
  expect(readAllChanges(log).at(-1)).toMatchObject({ entity, operation: 'create', actor: 'coach' });
});

test('ignores Undo as the second press of a double tap on Accept', async () => {
  const { log } = await receiveCard(buildFoodCard());

  await pressButton('Accept');
  await pressButton('Undo');

  expect(readAllRows(log, 'foodEntry')).toHaveLength(1);
});

test('Undo removes the entry and offers the card again', async () => {
  const { log } = await receiveCard(buildFoodCard());
  await pressButton('Accept');

  await pressAfterDoubleTapInterval('Undo');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  expect(readAllRows(log, 'foodEntry')).toEqual([]);
});

test('shows a failed write on the card', async () => {
  const { log } = await receiveCard(buildFoodCard());
  disableWrites(log);

  await pressButton('Accept');

  expect(await screen.findByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen();
});

test('Change on a food card logs the corrected items', async () => {
  const { log } = await receiveCard(buildFoodCard());

  await pressButton('Change');
  await pressButton(/^Toast/);
  await pressButton('Remove');
  await pressButton('Add to lunch');

  expect(await screen.findByText('Added to your log')).toBeOnTheScreen();
  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ description: 'Egg', kcal: 140 }]);
});

test('Change on a plan card returns the request to the composer', async () => {
  await receiveCard(planCard);

  await pressButton('Change');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My request');
});

test('shows the steps of a proposed workout', async () => {
  await receiveCard(planCard);

  await pressButton(/Upper body/);

  expect(await screen.findByRole('button', { name: /Bench press/ })).toBeOnTheScreen();
});

test('an accepted workout completes the plan of its day', async () => {
  const card: CoachCard = { id: randomUUID(), kind: 'workout', workout: buildWorkout() };
  const { log } = await receiveCard(card, [draftCreate('plannedWorkout', plan)]);

  await pressButton('Accept');

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ status: 'done' }]);
});

test('does not offer an update of a plan that was deleted', async () => {
  await receiveCard(buildPlanUpdateCard(plan, { ...plan, date: '2026-06-12' }));

  expect(screen.getByText('Not applied. Your plan has changed since.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('Show how opens the exercise guide', async () => {
  await receiveCard({ id: randomUUID(), kind: 'exercise', exerciseId: 'bench-press' });

  await pressButton('Show how');

  expect(await screen.findByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
});

test('shows the attribution of a comparison', async () => {
  const comparedWorkout = { workout: buildWorkout(), heartRates: [], nights: [] };
  const comparison = compareWorkouts(comparedWorkout, comparedWorkout, {
    ...createExerciseCatalog([]),
    units: 'metric',
  });
  const attribution = 'Includes data from Garmin Forerunner 265.';

  await receiveCard({ id: randomUUID(), kind: 'comparison', comparison, attribution });

  expect(screen.getByText(attribution)).toBeOnTheScreen();
});
