import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createSets } from '@workout-meal-log/domain/plans';
import { buildLiftStep } from '@workout-meal-log/test/builders/player';
import { fillField, pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';

/** Completes the only bench press set, and goes back to it during the rest before the deadlift. */
async function returnToLastSet() {
  const sets = createSets(1, { reps: 3, weightKg: 140 });
  const player = await renderPlayer({
    steps: [buildLiftStep(1), buildLiftStep(1, { exerciseId: 'deadlift', sets })],
  });
  await pressButton('Complete set');
  await pressButton(/^Last set: Bench press/);
  return player;
}

test('corrects the last set after the player has advanced to the next exercise', async () => {
  await returnToLastSet();

  await fillField('Set 1 reps', '4');
  await pressButton(/^Next set: Deadlift/);

  expect(screen.getByRole('button', { name: 'Last set: Bench press, 80 × 4' })).toBeOnTheScreen();
});

test('keeps the rest running while the last set is shown', async () => {
  await returnToLastSet();

  expect(screen.getByRole('timer')).toHaveTextContent('1:30');
});

test('keeps the upcoming set on the lock screen while the last set is shown', async () => {
  const { readOutput } = await returnToLastSet();

  expect(readOutput().restCountdown).toMatchObject({ nextSetTitle: 'Deadlift · Set 1 of 1' });
});
