import { DEFAULT_DEVICE_STATE, DEVICE_STORAGE_KEY } from '@workout-meal-log/dev/fakeDevice';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The panel and the app are separate documents, which share this state through localStorage. */
export const previewDevice = createStore(
  persist(() => DEFAULT_DEVICE_STATE, { name: DEVICE_STORAGE_KEY }),
);

window.addEventListener('storage', ({ key }) => {
  if (key === DEVICE_STORAGE_KEY) void previewDevice.persist.rehydrate();
});

// The browser's own offline mode also takes the fake device offline.
window.addEventListener('offline', () => previewDevice.setState({ isOnline: false }));
window.addEventListener('online', () => previewDevice.setState({ isOnline: true }));
