import { postJson } from '@workout-meal-log/dev/server/postJson';
import type { StoreName } from '@workout-meal-log/domain/api';

/** Returns the HTTP status, which tells a store whether to repeat the notification. */
export async function postNotification(
  apiUrl: string,
  store: StoreName,
  { body, token }: { body: object; token?: string },
): Promise<number> {
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
  const response = await postJson(`${apiUrl}/api/store-notifications/${store}`, body, headers);
  return response.status;
}
