import { accountStatusResponseSchema } from '@workout-meal-log/domain/api';
import { z } from 'zod';

import type { Account } from '../account/Account';
import { ApiError } from '../api/createApiClient';
import type { CoreServices } from '../services/CoreServices';

/** Resolves to `false` for an expired session, and also when the server cannot be asked. */
async function isDeletionConfirmed({ api, session }: Account): Promise<boolean> {
  const body = { userId: session.userId };
  try {
    const status = await api.request('POST /api/account/status', accountStatusResponseSchema, body);
    return status.isDeleted;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

export async function deleteServerAccount(account: Account): Promise<void> {
  try {
    await account.api.request('DELETE /api/account', z.unknown());
  } catch (error) {
    // The response may have been lost after the server had deleted the account.
    if (!(await isDeletionConfirmed(account))) throw error;
  }
}

/** Whenever the server refuses the session, asks whether the account was deleted elsewhere. */
export function watchForDeletion(
  account: Account,
  onDeleted: () => Promise<void>,
  { reportError }: CoreServices,
): void {
  async function checkAccount(): Promise<void> {
    if (await isDeletionConfirmed(account)) await onDeleted();
  }

  account.sync.status.subscribe(({ problem }) => {
    if (problem === 'unauthorized') checkAccount().catch(reportError);
  });
}

/** The account must be closed. Its photos, chat and workout in progress are in the database. */
export async function deleteLocalData(userId: string, services: CoreServices): Promise<void> {
  const { keyValueStore } = services;
  await services.deleteLogDatabase(userId);
  for (const key of keyValueStore.listKeys()) {
    if (key.includes(userId)) keyValueStore.removeItem(key);
  }
  // Last: after an interruption, the next launch opens the session and deletes the rest.
  await services.tokenStore.clear();
}
