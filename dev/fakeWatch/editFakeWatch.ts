import { applyWatchAction, type WatchAction } from '@workout-meal-log/domain/watch';

import type { FakeCoreServices } from '../createFakeCoreServices';
import type { FakeDevice } from '../fakeDevice';
import type { FakeWatchState } from './fakeWatchState';

export function setWatchState(device: FakeDevice, fields: Partial<FakeWatchState>): void {
  device.setState(({ watch }) => ({ watch: { ...watch, ...fields } }));
}

/** Does what a tap on the watch does. */
export function dispatchWatchAction(
  { device, clock }: Pick<FakeCoreServices, 'device' | 'clock'>,
  action: WatchAction,
): void {
  const previousApp = device.getState().watch.app;
  const app = applyWatchAction(previousApp, action, Date.parse(clock.getNow()));
  if (app !== previousApp) setWatchState(device, { app });
}
