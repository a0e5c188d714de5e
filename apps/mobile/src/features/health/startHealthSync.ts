import type { Account } from '../../account/Account';
import type { AppServices } from '../../services/AppServices';
import { getHealthSync } from './getHealthSync';

/**
 * Syncs at start, on foreground and when the store reports a change, and writes back after commits
 * and pulls. Returns a function that stops it.
 */
export function startHealthSync(account: Account, services: AppServices): () => void {
  const { healthStore, appLifecycle, reportError } = services;
  const healthSync = getHealthSync(account, services);
  let isObserving = false;

  // The system keeps a background task alive until this resolves, so it also waits for the push.
  async function handleStoreChange(): Promise<void> {
    await healthSync.requestSync();
    await account.sync.requestSync();
  }

  function setObserving(shouldObserve: boolean): void {
    if (shouldObserve === isObserving) return;
    isObserving = shouldObserve;
    if (shouldObserve) healthStore.startObserving(handleStoreChange).catch(reportError);
    else healthStore.stopObserving().catch(reportError);
  }

  const unsubscribeFunctions = [
    healthSync.state.subscribe(({ isConnected }) => setObserving(isConnected)),
    // Every commit is followed by a sync attempt, which updates the status even when offline.
    account.sync.status.subscribe(healthSync.requestWriteBack),
    appLifecycle.subscribe(() => {
      if (appLifecycle.isInForeground()) void healthSync.requestSync();
      else healthSync.requestWriteBack();
    }),
  ];
  setObserving(healthSync.state.getState().isConnected);
  void healthSync.requestSync();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    healthSync.stop();
    setObserving(false);
  };
}
