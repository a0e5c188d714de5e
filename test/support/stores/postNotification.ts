import type { StoreName } from '@workout-meal-log/domain/api';

/** Returns the HTTP status, which tells a store whether to repeat the notification. */
export async function postNotification(
  apiUrl: string,
  store: StoreName,
  { body, token }: { body: object; token?: string },
): Promise<number> {
  const response = await fetch(`${apiUrl}/api/store-notifications/${store}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return response.status;
}
