import { act } from '@testing-library/react-native';
import type { FakeDevice, FakeDeviceState } from '@workout-meal-log/dev/fakeDevice';

/** Changes the device of a rendered app, and waits for the renders that follow. */
export async function setDeviceState(device: FakeDevice, fields: Partial<FakeDeviceState>) {
  await act(async () => device.setState(fields));
}
