import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { buildLiftStep } from '@workout-meal-log/test/builders/player';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton, pressSwitch } from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';
import { openRoute } from '@workout-meal-log/test/support/screens/renderApp';
import { setWatchLink, tapWatch } from '@workout-meal-log/test/support/screens/watch';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

type RenderedPlayer = Awaited<ReturnType<typeof renderPlayer>>;

/** The health store is connected, the watch is recording, and the only set is done. */
async function renderCompletedWorkout() {
  const app = await renderPlayer({ steps: [buildLiftStep(1)] });
  await openRoute('Connections');
  await pressSwitch('Apple Health');
  await pressButton('Back');
  await setWatchLink(app.services, 'inRange');
  await pressButton('Complete set');
  await app.advanceClock(600);
  return app;
}

/** Returning to the foreground reads the health store, which brings the watch's heart rate. */
async function syncHealthStore({ device, log }: RenderedPlayer) {
  await setDeviceState(device, { isInForeground: false });
  await setDeviceState(device, { isInForeground: true });
  await waitFor(() => expect(readAllRows(log, 'workoutSamples')).toHaveLength(1));
}

function countWorkouts({ device, log }: RenderedPlayer) {
  const { changes, writtenEntries } = device.getState().health;
  return {
    inLog: readAllRows(log, 'workout').length,
    savedByWatch: changes.workouts.filter(
      (change) => 'record' in change && change.record.syncIdentifier?.includes('/watch/'),
    ).length,
    writtenByPhone: Object.keys(writtenEntries).length,
  };
}

test('a workout finished on the phone with the watch active is in the log and the health store once', async () => {
  const app = await renderCompletedWorkout();

  await pressButton('Finish workout');
  await syncHealthStore(app);

  expect(countWorkouts(app)).toEqual({ inLog: 1, savedByWatch: 1, writtenByPhone: 0 });
});

test('a workout finished on the watch is in the log and the health store once', async () => {
  const app = await renderCompletedWorkout();

  await tapWatch(app.services, { type: 'finish' });
  await syncHealthStore(app);

  expect(countWorkouts(app)).toEqual({ inLog: 1, savedByWatch: 1, writtenByPhone: 0 });
});

test('the phone deletes its copy when it learns late that the watch has saved the workout', async () => {
  const app = await renderCompletedWorkout();
  await tapWatch(app.services, { type: 'setRecording', isRecording: false });
  await setWatchLink(app.services, 'outOfRange');
  await tapWatch(app.services, { type: 'setRecording', isRecording: true });
  await pressButton('Finish workout');
  await waitFor(() => expect(countWorkouts(app).writtenByPhone).toBe(1));

  await setWatchLink(app.services, 'inRange');
  await syncHealthStore(app);

  expect(countWorkouts(app)).toEqual({ inLog: 1, savedByWatch: 1, writtenByPhone: 0 });
});
