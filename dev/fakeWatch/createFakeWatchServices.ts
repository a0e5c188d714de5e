import {
  listSendableEvents,
  receiveSnapshot,
  type WatchMessage,
  watchMessageSchema,
} from '@workout-meal-log/domain/watch';
import type {
  WatchListener,
  WatchServices,
} from '@workout-meal-log/mobile/src/services/WatchServices';
import { asyncNoop, isEqual } from 'es-toolkit';

import type { FakeCoreServices } from '../createFakeCoreServices';
import { setWatchState } from './editFakeWatch';
import { startFakeRecorder } from './fakeRecorder';
import type { FakeWatchState } from './fakeWatchState';

const AVAILABILITY_BY_LINK = {
  notPaired: 'notPaired',
  notInstalled: 'notInstalled',
  inRange: 'reachable',
  outOfRange: 'unreachable',
} as const;

/** The watch app sends its events again whenever one of these values changes. */
function getSendTriggers({ link, app }: FakeWatchState): unknown[] {
  return [link, app.snapshot?.revision, app.pendingEvents];
}

/** Runs the fake watch app beside the phone app. Returns a function that stops it. */
function startFakeWatch(core: FakeCoreServices, listener: WatchListener): () => void {
  const { device } = core;

  function sendMessage(message: WatchMessage): void {
    if (device.getState().watch.link === 'inRange') listener.onMessage(JSON.stringify(message));
  }

  const stopRecorder = startFakeRecorder(core, sendMessage);
  const unsubscribe = device.subscribe(({ watch }, { watch: previousWatch }) => {
    if (watch.link !== previousWatch.link) {
      listener.onAvailabilityChange();
      sendMessage({ type: 'snapshotRequest' });
    }
    if (!isEqual(getSendTriggers(watch), getSendTriggers(previousWatch))) {
      listSendableEvents(watch.app).forEach(sendMessage);
    }
  });
  sendMessage({ type: 'snapshotRequest' });
  return () => {
    unsubscribe();
    stopRecorder();
  };
}

/** Out of range, a snapshot is dropped. The phone sends another when the watch is back. */
export function createFakeWatchServices(core: FakeCoreServices): WatchServices {
  const { device } = core;
  return {
    watchConnection: {
      async getAvailability() {
        const { link } = device.getState().watch;
        if (link === 'failing') throw new Error('The fake watch connection is set to fail');
        return AVAILABILITY_BY_LINK[link];
      },
      sendSnapshot(json) {
        const { link, app } = device.getState().watch;
        const message = watchMessageSchema.parse(JSON.parse(json));
        if (link !== 'inRange' || message.type !== 'snapshot') return;
        setWatchState(device, { app: receiveSnapshot(app, message) });
      },
      // The fake watch app is always running.
      launchApp: asyncNoop,
      subscribe: (listener) => startFakeWatch(core, listener),
    },
  };
}
