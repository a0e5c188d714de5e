import type { PermissionStatus } from '@workout-meal-log/mobile/src/services/PermissionStatus';
import type { StoreApi } from 'zustand/vanilla';

import { DEFAULT_HEALTH_STATE, type FakeHealthState } from './fakeHealth/fakeHealthState';
import { DEFAULT_FAKE_WATCH_STATE, type FakeWatchState } from './fakeWatch/fakeWatchState';

export const DEVICE_STORAGE_KEY = 'fakeDevice';
export const PERMISSION_NAMES = ['camera', 'location', 'notifications'] as const;

/** The state behind the fakes. The preview panel and tests change it. */
export interface FakeDeviceState {
  isOnline: boolean;
  isInForeground: boolean;
  /** A fake grants an `undetermined` permission when the app asks for it. */
  permissions: Record<(typeof PERMISSION_NAMES)[number], PermissionStatus>;
  /** Added to the time that the app reads. */
  clockOffsetMs: number;
  health: FakeHealthState;
  watch: FakeWatchState;
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export const DEFAULT_DEVICE_STATE: FakeDeviceState = {
  isOnline: true,
  isInForeground: true,
  permissions: { camera: 'undetermined', location: 'undetermined', notifications: 'undetermined' },
  clockOffsetMs: 0,
  health: DEFAULT_HEALTH_STATE,
  watch: DEFAULT_FAKE_WATCH_STATE,
};

export function setPermission(
  device: FakeDevice,
  name: keyof FakeDeviceState['permissions'],
  status: PermissionStatus,
): void {
  device.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

export function requestPermission(
  device: FakeDevice,
  name: keyof FakeDeviceState['permissions'],
): Promise<PermissionStatus> {
  if (device.getState().permissions[name] === 'undetermined')
    setPermission(device, name, 'granted');
  return Promise.resolve(device.getState().permissions[name]);
}
