import { act } from '@testing-library/react-native';
import { dispatchWatchAction, setWatchState } from '@workout-meal-log/dev/fakeWatch/editFakeWatch';
import type { FakeWatchState } from '@workout-meal-log/dev/fakeWatch/fakeWatchState';
import type { WatchAction } from '@workout-meal-log/domain/watch';

import type { TestServices } from '../testServices';

export async function setWatchLink({ device }: TestServices, link: FakeWatchState['link']) {
  await act(async () => setWatchState(device, { link }));
}

export async function tapWatch(services: TestServices, ...actions: WatchAction[]) {
  for (const action of actions) await act(async () => dispatchWatchAction(services, action));
}

export function getWatchApp({ device }: TestServices) {
  return device.getState().watch.app;
}
