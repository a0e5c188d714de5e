import { isLocationNeeded, type PlayerState } from '@workout-meal-log/domain/player';

import type { DriverContext } from './DriverContext';

function isTrackingNeeded(state: PlayerState | null): boolean {
  return state !== null && isLocationNeeded(state);
}

/** Runs GPS during an outdoor run or ride, and follows changes of the location permission. */
export function driveLocation({ services, store, dispatch }: DriverContext): () => void {
  const { locationTracker, appLifecycle, reportError } = services;
  let lastUpdate = Promise.resolve();

  // Updates are chained, so that a slow `start` cannot finish after the `stop` that followed it.
  function enqueueUpdate(update: () => Promise<void>): void {
    lastUpdate = lastUpdate.then(update).catch(reportError);
  }

  async function startTracking(): Promise<void> {
    try {
      if ((await locationTracker.requestPermission()) === 'granted') {
        await locationTracker.start((fix) => dispatch({ type: 'recordFix', fix }));
        return;
      }
    } catch (error) {
      reportError(error);
    }
    dispatch({ type: 'setLocationMode', locationMode: 'unavailable' });
  }

  function updateTracking(): void {
    enqueueUpdate(() =>
      isTrackingNeeded(store.getState()) ? startTracking() : locationTracker.stop(),
    );
  }

  async function enableGpsIfGranted(): Promise<void> {
    if ((await locationTracker.getPermission()) !== 'granted') return;
    dispatch({ type: 'setLocationMode', locationMode: 'gps' });
  }

  // The user may have changed the permission in the system settings.
  function handleLifecycleChange(): void {
    if (!appLifecycle.isInForeground()) return;
    if (store.getState()?.locationMode === 'unavailable') enqueueUpdate(enableGpsIfGranted);
    else if (isTrackingNeeded(store.getState())) updateTracking();
  }

  updateTracking();
  const unsubscribeFromLifecycle = appLifecycle.subscribe(handleLifecycleChange);
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (isTrackingNeeded(state) !== isTrackingNeeded(previousState)) updateTracking();
  });

  return () => {
    unsubscribeFromLifecycle();
    unsubscribeFromStore();
    enqueueUpdate(locationTracker.stop);
  };
}
