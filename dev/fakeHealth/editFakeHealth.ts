import type { HealthFeed } from '@workout-meal-log/mobile/src/services/HealthServices';

import type { FakeDevice } from '../fakeDevice';
import type { FakeHealthChange, FakeHealthState, FakeRecordByFeed } from './fakeHealthState';

export function setHealthState(device: FakeDevice, fields: Partial<FakeHealthState>): void {
  device.setState(({ health }) => ({ health: { ...health, ...fields } }));
}

export function appendHealthChange<Feed extends HealthFeed>(
  device: FakeDevice,
  feed: Feed,
  change: FakeHealthChange<FakeRecordByFeed[Feed]>,
): void {
  const { changes } = device.getState().health;
  setHealthState(device, { changes: { ...changes, [feed]: [...changes[feed], change] } });
}
