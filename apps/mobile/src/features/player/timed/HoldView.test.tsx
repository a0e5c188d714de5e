import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildHoldStep } from '@workout-meal-log/test/builders/player';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';

async function startYoga() {
  const steps = [buildHoldStep(1), buildHoldStep(1, { exerciseId: 'tree-pose' })];
  const player = await renderPlayer({ type: 'yoga', steps });
  await pressButton('Start timer');
  return player;
}

test.each([
  { offsetSec: 0, expectedText: '3' },
  { offsetSec: 2, expectedText: '1' },
  { offsetSec: 3, expectedText: '0:45' },
])(
  'shows $expectedText at second $offsetSec of a count-in',
  async ({ offsetSec, expectedText }) => {
    const { advanceClock } = await startYoga();

    await advanceClock(offsetSec);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
  },
);

test('announces the next pose while the player is closed', async () => {
  const { advanceClock, readOutput } = await startYoga();
  await pressButton('Close');

  await advanceClock(48);

  expect(readOutput().spokenTexts).toEqual(['Plank, 45 seconds', 'Tree pose, 45 seconds']);
});

test('plays no further sound after it is muted', async () => {
  const { advanceClock, readOutput } = await startYoga();

  await pressButton('Turn sound off');
  await advanceClock(1);

  expect(readOutput().sounds).toEqual(['tick']);
});

test('runs a background session during a hold', async () => {
  const { readOutput } = await startYoga();

  expect(readOutput().isBackgroundSessionActive).toBe(true);
});

test('ends the background session during a pause', async () => {
  const { readOutput } = await startYoga();

  await pressButton('Pause');

  expect(readOutput().isBackgroundSessionActive).toBe(false);
});
