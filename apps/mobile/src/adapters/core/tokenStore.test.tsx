import { beforeEach, expect, jest, test } from '@jest/globals';
import { createTestServices } from '@workout-meal-log/test/support/testServices';
import { setItemAsync } from 'expo-secure-store';

import { createTokenStore } from './tokenStore';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

function createStoreOfNewInstallation() {
  return createTokenStore(createTestServices().keyValueStore);
}

test('reads the session after a restart', async () => {
  const { keyValueStore } = createTestServices();
  await createTokenStore(keyValueStore).write('token');

  expect(await createTokenStore(keyValueStore).read()).toBe('token');
});

test('has no session after a reinstall', async () => {
  await createStoreOfNewInstallation().write('token');

  expect(await createStoreOfNewInstallation().read()).toBeNull();
});

test('has no session after it is cleared', async () => {
  const tokenStore = createStoreOfNewInstallation();
  await tokenStore.write('token');

  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});

test('stores the session for use on this device while it is locked', async () => {
  await createStoreOfNewInstallation().write('token');

  expect(jest.mocked(setItemAsync).mock.lastCall?.[2]).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
