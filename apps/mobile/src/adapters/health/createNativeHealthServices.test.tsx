import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import { createNativeHealthServices } from './createNativeHealthServices';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({}));
// Only the iOS entry of the HealthKit library loads this, so the rest of both libraries is real.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn(() => new Proxy({}, { get: () => jest.fn() })) },
}));

test('selects the health store of the platform', () => {
  const expectedName = Platform.select({ ios: 'Apple Health', android: 'Health Connect' });

  expect(createNativeHealthServices().healthStore.name).toBe(expectedName);
});
