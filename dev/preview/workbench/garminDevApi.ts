import { z } from 'zod';

import { previewCoreServices } from '../previewCoreServices';
import { api, readSession } from './devServerApi';

const accountSchema = z.object({
  id: z.string(),
  isRegistered: z.boolean(),
  permissions: z.array(z.string()),
  calendar: z.array(z.object({ date: z.string(), name: z.string(), stepCount: z.int() })),
});

/** Returns `null` while the app is signed out. */
export async function fetchGarminAccount(): Promise<z.infer<typeof accountSchema> | null> {
  const session = await readSession();
  return session && api.request(`GET /dev/garmin-accounts/${session.userId}`, accountSchema);
}

export async function sendGarminRun(accountId: string): Promise<void> {
  const { getNow, getTimeZone } = previewCoreServices.clock;
  const clock = { now: getNow(), timeZone: getTimeZone() };
  await api.request(`POST /dev/garmin-accounts/${accountId}/runs`, z.unknown(), clock);
}

export async function setGarminPermissions(
  accountId: string,
  permissions: string[],
): Promise<void> {
  await api.request(`PUT /dev/garmin-accounts/${accountId}/permissions`, z.unknown(), permissions);
}

export async function deregisterGarmin(accountId: string): Promise<void> {
  await api.request(`DELETE /dev/garmin-accounts/${accountId}/registration`, z.unknown());
}
