import { expect, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DEFAULT_DEVICE_STATE, setPermission } from '@workout-meal-log/dev/fakeDevice';
import { createRestStep } from '@workout-meal-log/domain/plans';
import { buildRunStep } from '@workout-meal-log/test/builders/player';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';
import { readAllRows } from '@workout-meal-log/test/support/testLog';
import { createStore } from 'zustand/vanilla';

async function startFreeRun() {
  const player = await renderPlayer({ type: 'run', steps: [] });
  await pressButton('Start run');
  return player;
}

async function startRunWithoutLocation() {
  const device = createStore(() => DEFAULT_DEVICE_STATE);
  setPermission(device, 'location', 'denied');
  const player = await renderPlayer({ type: 'run', steps: [] }, { device });
  await pressButton('Start run');
  return player;
}

async function finishWithDistance(text: string) {
  await pressButton('Finish');
  await fillField('Distance', text);
  await pressButton('Finish and save');
}

test('shows the live pace', async () => {
  const { advanceClock } = await startFreeRun();

  await advanceClock(60);

  expect(screen.getByLabelText(/^Pace: 4:\d\d/)).toBeOnTheScreen();
});

test('shows a dash for the pace before the first position', async () => {
  await renderPlayer({ type: 'run', steps: [] });

  expect(screen.getByLabelText('Pace: – /km')).toBeOnTheScreen();
});

test('shows the target of a ride as a speed', async () => {
  const steps = [buildRunStep(1, { exerciseId: 'cycling', paceSecPerKm: 120 })];

  await renderPlayer({ type: 'ride', steps });

  expect(screen.getByLabelText('Target speed: 30.0 km/h')).toBeOnTheScreen();
});

test('labels a moderate effort as steady', async () => {
  await renderPlayer({ type: 'run', steps: [buildRunStep(1, { effort: 'moderate' })] });

  expect(screen.getByText('Steady running')).toBeOnTheScreen();
});

test('speaks each step change', async () => {
  const steps = [buildRunStep(2, { effort: 'hard', isLinkedToNext: true }), createRestStep(90)];
  const { advanceClock, readOutput } = await renderPlayer({ type: 'run', steps });
  await pressButton('Start run');

  await advanceClock(130);

  expect(readOutput().spokenTexts).toEqual([
    'Running, 400 metres, hard, 1 of 2',
    'Rest, 1 minute 30 seconds',
  ]);
});

test('records and speaks a kilometre while the player is closed', async () => {
  const { advanceClock, readOutput } = await startFreeRun();
  await pressButton('Close');

  await advanceClock(330);

  expect(readOutput().spokenTexts).toEqual([expect.stringMatching(/^1 kilometre in [45] minutes/)]);
});

test('turns GPS off at Finish', async () => {
  const { readOutput } = await startFreeRun();

  await finishWithDistance('1');

  expect(readOutput().isTrackingLocation).toBe(false);
});

test('turns GPS off indoors', async () => {
  const { readOutput } = await renderPlayer({ type: 'run', steps: [] });

  await selectOption('Indoor');

  expect(readOutput().isTrackingLocation).toBe(false);
});

test('offers Settings when location is denied', async () => {
  await startRunWithoutLocation();

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('starts GPS on return from Settings with the permission granted', async () => {
  const { device, readOutput } = await startRunWithoutLocation();

  await act(async () => {
    device.setState({ isInForeground: false });
    setPermission(device, 'location', 'granted');
    device.setState({ isInForeground: true });
  });

  expect(readOutput().isTrackingLocation).toBe(true);
});

test('logs a typed distance when location is denied', async () => {
  const { log, advanceClock } = await startRunWithoutLocation();
  await advanceClock(1800);

  await finishWithDistance('5,2');

  expect(readAllRows(log, 'workout')).toMatchObject([{ distanceM: 5200, durationSec: 1800 }]);
});

test('names the valid range for a distance that is too long', async () => {
  await startRunWithoutLocation();

  await finishWithDistance('99999');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 2000');
});

test('stops the clock while the distance is typed at Finish', async () => {
  const { log, advanceClock } = await startRunWithoutLocation();
  await advanceClock(1800);
  await pressButton('Finish');

  await advanceClock(120);
  await pressButton('Finish and save');

  expect(readAllRows(log, 'workout')).toMatchObject([{ durationSec: 1800 }]);
});

test('continues the run when Finish is cancelled', async () => {
  await startFreeRun();
  await pressButton('Finish');

  await fireEventAsync(
    screen.getByRole('heading', { name: 'Finish this workout?' }),
    'accessibilityEscape',
  );

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
