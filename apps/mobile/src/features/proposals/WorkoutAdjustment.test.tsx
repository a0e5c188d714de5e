import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { Tier } from '@workout-meal-log/domain/api';
import { draftCreate } from '@workout-meal-log/domain/changes';
import type { ChatMessage } from '@workout-meal-log/domain/coach';
import { buildChatMessage, buildPlanUpdateCard } from '@workout-meal-log/test/builders/chat';
import {
  buildPlannedWorkout,
  buildSetTarget,
  buildStep,
} from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createEntitlementsCache } from '@workout-meal-log/test/support/screens/cachedEntitlements';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

const workout = buildWorkout({ plannedId: buildPlannedWorkout().id });
const nextPlan = buildPlannedWorkout({ date: '2026-06-13' });
const heavierSteps = [buildStep({ sets: [buildSetTarget({ weightKg: 82.5 })] })];
const adjustment = buildChatMessage({
  cards: [buildPlanUpdateCard(nextPlan, { ...nextPlan, steps: heavierSteps })],
});

interface SummaryOptions {
  /** Omit it for an unreachable server. */
  message?: ChatMessage;
  tier?: Tier;
  isOnline?: boolean;
}

async function openSummary({ message, tier = 'coach', isOnline = true }: SummaryOptions) {
  const app = await renderApp({
    drafts: [draftCreate('workout', workout), draftCreate('plannedWorkout', nextPlan)],
    keyValueStore: createEntitlementsCache({ tier }),
    fetch: createStubFetch(message ? { 'POST /api/coach/adjustments': { body: { message } } } : {}),
  });
  await setDeviceState(app.device, { isOnline });
  await openRoute('WorkoutSummary', { workoutId: workout.id });
  return app;
}

test('states the reason for an adjustment', async () => {
  await openSummary({ message: adjustment });

  expect(await screen.findByText('You completed every set.')).toBeOnTheScreen();
});

test('Accept changes the coming session', async () => {
  const { log } = await openSummary({ message: adjustment });

  await pressButton('Accept');

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([
    { steps: [{ sets: [{ weightKg: 82.5 }] }] },
  ]);
});

test('shows the text of an adjustment that changes no plan', async () => {
  await openSummary({ message: buildChatMessage({ text: 'Keep the same weight.' }) });

  expect(await screen.findByText('Keep the same weight.')).toBeOnTheScreen();
});

test('requests the adjustment on reconnect', async () => {
  const { device } = await openSummary({ message: adjustment, isOnline: false });
  await screen.findByText(/^Needs connection/);

  await setDeviceState(device, { isOnline: true });

  expect(await screen.findByText('You completed every set.')).toBeOnTheScreen();
});

test('offers Retry when the server cannot be reached', async () => {
  await openSummary({});

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shows no adjustment below the coach tier', async () => {
  await openSummary({ message: adjustment, tier: 'connect' });

  expect(screen.queryByText(/^(Coach|Plan update)$/)).toBeNull();
});
