import { createFakeCoreServices } from '@workout-meal-log/dev/createFakeCoreServices';

import { openBrowserDatabase } from './browserDatabase';
import { previewDevice } from './previewDevice';

export const previewCoreServices = createFakeCoreServices({
  apiUrl: `http://127.0.0.1:${String(process.env.EXPO_PUBLIC_API_PORT)}`,
  device: previewDevice,
  clock: {
    getNow: () => new Date().toISOString(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  createId: () => crypto.randomUUID(),
  fetch: (url, init) => fetch(url, init),
  keyValueStore: localStorage,
  openLogDatabase: (userId) => openBrowserDatabase(`log-${userId}`),
  reportError: console.error,
});
