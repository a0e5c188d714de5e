import { createFakeCoreServices } from '@workout-meal-log/dev/createFakeCoreServices';

import { deleteBrowserDatabase, openBrowserDatabase } from './browserDatabase';
import { previewDevice } from './previewDevice';

function downloadFile(fileName: string, content: ArrayBuffer): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([content]));
  link.click();
  URL.revokeObjectURL(link.href);
}

export const previewCoreServices = createFakeCoreServices({
  apiUrl: `http://127.0.0.1:${String(process.env.EXPO_PUBLIC_API_PORT)}`,
  device: previewDevice,
  clock: {
    getNow: () => new Date().toISOString(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  createId: () => crypto.randomUUID(),
  fetch: (url, init) => fetch(url, init),
  keyValueStore: {
    getItem: (key) => localStorage.getItem(key),
    setItem: (key, value) => localStorage.setItem(key, value),
    removeItem: (key) => localStorage.removeItem(key),
    listKeys: () => Object.keys(localStorage),
  },
  openLogDatabase: (userId) => openBrowserDatabase(`log-${userId}`),
  deleteLogDatabase: (userId) => deleteBrowserDatabase(`log-${userId}`),
  shareFile: downloadFile,
  reportError: console.error,
});
