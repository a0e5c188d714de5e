import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { readPlayerOutput } from '@workout-meal-log/dev/fakePlayer/fakePlayerOutput';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';

import { buildPlannedWorkout } from '../../builders/plans';
import { buildLiftStep } from '../../builders/player';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Renders the app with one planned workout, and presses Start on Today. */
export async function renderPlayer(
  plan: Partial<PlannedWorkout> = {},
  { drafts = [], ...options }: Parameters<typeof renderApp>[0] = {},
) {
  const plannedWorkout = buildPlannedWorkout({ steps: [buildLiftStep(3)], ...plan });
  const app = await renderApp({
    ...options,
    drafts: [...drafts, draftCreate('plannedWorkout', plannedWorkout)],
  });
  await pressButton('Start');

  /** Moves the clock in one jump, then lets the app's intervals run for a second. */
  async function advanceClock(durationSec: number): Promise<void> {
    await act(async () => {
      app.device.setState(({ clockOffsetMs }) => ({
        clockOffsetMs: clockOffsetMs + durationSec * MS_PER_SECOND,
      }));
      await jest.advanceTimersByTimeAsync(MS_PER_SECOND);
    });
  }

  return { ...app, advanceClock, readOutput: () => readPlayerOutput(app.services.keyValueStore) };
}
