import { draftCreate } from '@workout-meal-log/domain/changes';
import { countChanges } from '@workout-meal-log/mobile/src/database/changeLog';
import { commitChanges } from '@workout-meal-log/mobile/src/database/commitChanges';
import { createAccountManager } from '@workout-meal-log/mobile/src/runtime/createAccountManager';
import { invariant } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { buildFoodEntry } from '../builders/food';
import { requestDeletion } from '../support/accountClient';
import { test } from '../support/serverTest';
import { createTestServices, type TestServiceOptions } from '../support/testServices';
import { createTestUser, requestSignOut, type TestUser } from '../support/testUser';

const WAIT_TIMEOUT_MS = 60_000;

/** A signed-in phone that is offline, with one pending change and one cached value. */
async function startPhone(user: TestUser, options: TestServiceOptions = {}) {
  const core = createTestServices({ apiUrl: user.apiUrl, fetch, ...options });
  const services = {
    ...core,
    deleteLogDatabase: vi.fn(core.deleteLogDatabase),
    downloadExport: vi.fn(),
    deleteExport: vi.fn(),
  };
  services.device.setState({ isOnline: false, isInForeground: false });
  services.keyValueStore.setItem(`cache:${user.session.userId}`, 'value');
  const manager = createAccountManager(services);

  function getAccount() {
    const state = manager.state.getState();
    invariant(state.status === 'signedIn', `Expected signedIn, received ${state.status}`);
    return state.account;
  }

  await manager.signIn(user.session);
  commitChanges(getAccount().log, [draftCreate('foodEntry', buildFoodEntry())]);

  return {
    ...services,
    manager,
    getAccount,
    async reconnect() {
      services.device.setState({ isOnline: true });
      await getAccount().sync.requestSync();
    },
  };
}

type Phone = Awaited<ReturnType<typeof startPhone>>;

async function expectCleared(phone: Phone, { session }: TestUser): Promise<void> {
  // The fake token store keeps the session in the key-value store.
  await expect.poll(phone.keyValueStore.listKeys, { timeout: WAIT_TIMEOUT_MS }).toEqual([]);
  expect(phone.deleteLogDatabase).toHaveBeenLastCalledWith(session.userId);
  expect(phone.deleteExport).toHaveBeenCalled();
}

async function fetchWithLostDeletionResponse(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (init.method === 'DELETE') throw new TypeError('Response lost');
  return response;
}

test('clears the phone that deletes the account', async ({ user }) => {
  const phone = await startPhone(user);
  await phone.reconnect();

  await phone.manager.deleteAccount();

  await expectCleared(phone, user);
});

test('clears the phone when the response to the deletion is lost', async ({ user }) => {
  const phone = await startPhone(user, { fetch: fetchWithLostDeletionResponse });
  await phone.reconnect();

  await phone.manager.deleteAccount();

  await expectCleared(phone, user);
});

test('keeps the log when the deletion does not reach the server', async ({ user }) => {
  const phone = await startPhone(user);

  await expect(phone.manager.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

  expect(countChanges(phone.getAccount().log.database, 'pending')).toBe(1);
});

test('clears another phone at its next sync', async ({ user }) => {
  const phone = await startPhone(user);
  await requestDeletion(user);

  await phone.reconnect();

  await expectCleared(phone, user);
});

test('completes an interrupted clearing at the next launch', async ({ user }) => {
  const phone = await startPhone(user);
  await phone.reconnect();
  phone.deleteLogDatabase.mockRejectedValueOnce(new Error('Interrupted'));
  await phone.manager.deleteAccount();

  await phone.manager.restoreSession();

  await expectCleared(phone, user);
});

test('keeps the queue of a phone whose session has only ended', async ({ user }) => {
  const phone = await startPhone(user);
  await requestSignOut(user);
  const request = vi.spyOn(phone.getAccount().api, 'request');

  await phone.reconnect();
  await vi.waitFor(() => expect(request).toHaveResolvedWith({ isDeleted: false }), WAIT_TIMEOUT_MS);

  expect(countChanges(phone.getAccount().log.database, 'pending')).toBe(1);
});

test('sends no old change to a new account with the same email', async ({ user }) => {
  const phone = await startPhone(user);
  await requestDeletion(user);
  const newUser = await createTestUser(user.apiUrl, { email: String(user.session.email) });
  await phone.manager.signOut();
  await phone.manager.signIn(newUser.session);

  await phone.reconnect();

  expect((await newUser.pullPage()).changes).toEqual([]);
});

test('deletes the export, but not the log, at sign-out', async ({ user }) => {
  const phone = await startPhone(user);

  await phone.manager.signOut();

  expect(phone.deleteExport).toHaveBeenCalledOnce();
  expect(phone.deleteLogDatabase).not.toHaveBeenCalled();
});
