import { expect, jest, test } from '@jest/globals';
import { createFakeServices } from '@workout-meal-log/dev/createFakeServices';
import { readPlayerOutput } from '@workout-meal-log/dev/fakePlayer/fakePlayerOutput';
import { createFakeRestTimerNotifier } from '@workout-meal-log/dev/fakePlayer/fakeRestTimerNotifier';
import { buildStartRequest, toTimeMs } from '@workout-meal-log/test/builders/player';
import { openTestCatalog } from '@workout-meal-log/test/support/screens/testCatalog';
import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { createTestServices } from '@workout-meal-log/test/support/testServices';

import { readActiveWorkout } from '../store/activeWorkoutQueries';
import { discardWorkout } from '../store/endWorkout';
import { dispatchPlayerAction } from '../store/playerStore';
import { startWorkout } from '../store/startWorkout';
import { startPlayerDriver } from './startPlayerDriver';

/** A workout whose rest of 90 s has just begun, on a phone that shows no screen. */
function startRest() {
  const core = createTestServices();
  const log = createTestLog({ device: core.device });
  const notifier = createFakeRestTimerNotifier(core);
  const services = {
    ...createFakeServices(core, 'en-GB', openTestCatalog),
    restTimerNotifier: notifier,
  };
  startWorkout(log, buildStartRequest());
  dispatchPlayerAction(log, { type: 'completeSet', setId: 1 });

  async function readCountdownAt(offsetSec: number) {
    core.device.setState({ clockOffsetMs: offsetSec * 1000 });
    await jest.advanceTimersByTimeAsync(1000);
    return readPlayerOutput(core.keyValueStore).restCountdown;
  }

  return {
    log,
    notifier,
    device: core.device,
    readCountdownAt,
    startDriver: () => startPlayerDriver(log, services),
  };
}

test('hands the system one countdown, which ends with the rest', async () => {
  const { notifier, startDriver, readCountdownAt } = startRest();
  const show = jest.spyOn(notifier, 'show');

  startDriver();

  expect(await readCountdownAt(20)).toMatchObject({ endsAtMs: toTimeMs(90) });
  expect(show).toHaveBeenCalledTimes(1);
});

test('finds the rest over when the app starts after its end', async () => {
  const { log, device, startDriver, readCountdownAt } = startRest();
  device.setState({ clockOffsetMs: 200_000 });

  startDriver();

  expect(readActiveWorkout(log.database)?.timer).toBeNull();
  expect(await readCountdownAt(200)).toBeNull();
});

test('cancels the countdown when the rest is skipped', async () => {
  const { log, startDriver, readCountdownAt } = startRest();
  startDriver();

  dispatchPlayerAction(log, { type: 'skipRest' });

  expect(await readCountdownAt(10)).toBeNull();
});

test('cancels the countdown when the workout is discarded', async () => {
  const { log, startDriver, readCountdownAt } = startRest();
  startDriver();

  discardWorkout(log);

  expect(await readCountdownAt(10)).toBeNull();
});

test('cancels the countdown when the account closes', async () => {
  const { startDriver, readCountdownAt } = startRest();
  const stopDriver = startDriver();

  stopDriver();

  expect(await readCountdownAt(10)).toBeNull();
});

test('leaves the alert in place when the rest runs out in the background', async () => {
  const { device, startDriver, readCountdownAt } = startRest();
  startDriver();

  device.setState({ isInForeground: false });

  expect(await readCountdownAt(90)).toMatchObject({ endsAtMs: toTimeMs(90) });
});

test('extends the rest from the lock screen', async () => {
  const { notifier, startDriver, readCountdownAt } = startRest();
  startDriver();

  notifier.pressButton('extend');

  expect(await readCountdownAt(10)).toMatchObject({ endsAtMs: toTimeMs(105) });
});
