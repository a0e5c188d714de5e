import { expect, jest, test } from '@jest/globals';
import { createFakeServices } from '@workout-meal-log/dev/createFakeServices';
import { readPlayerOutput } from '@workout-meal-log/dev/fakePlayer/fakePlayerOutput';
import { createFakeRestTimerNotifier } from '@workout-meal-log/dev/fakePlayer/fakeRestTimerNotifier';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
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
  const coreServices = createTestServices();
  const log = createTestLog({ device: coreServices.device });
  const notifier = createFakeRestTimerNotifier(coreServices);
  const services = {
    ...createFakeServices(coreServices, 'en-GB', openTestCatalog),
    restTimerNotifier: notifier,
  };
  startWorkout(log, buildStartRequest());
  dispatchPlayerAction(log, { type: 'completeSet', setId: 1 });

  async function readCountdownAt(offsetSec: number) {
    coreServices.device.setState({ clockOffsetMs: offsetSec * MS_PER_SECOND });
    await jest.advanceTimersByTimeAsync(MS_PER_SECOND);
    return readPlayerOutput(coreServices.keyValueStore).restCountdown;
  }

  return {
    log,
    notifier,
    device: coreServices.device,
    readCountdownAt,
    startDriver: () => startPlayerDriver(log, services),
  };
}

test('schedules one countdown, which ends with the rest', async () => {
  const { notifier, startDriver, readCountdownAt } = startRest();
  const showCountdown = jest.spyOn(notifier, 'show');

  startDriver();

  expect(await readCountdownAt(20)).toMatchObject({ endsAtMs: toTimeMs(90) });
  expect(showCountdown).toHaveBeenCalledTimes(1);
});

test('ends a rest that expired before the app started', async () => {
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

test('keeps the alert when the rest expires in the background', async () => {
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
