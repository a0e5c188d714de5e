import { noop } from 'es-toolkit';

import type { Account } from '../../account/Account';
import type { AppServices } from '../../services/AppServices';
import type { WatchConnection } from '../../services/WatchServices';
import { getPlayerStore } from '../player';
import { createMessageHandler, getLastContactKey } from './createMessageHandler';
import { createSnapshotPublisher } from './createSnapshotPublisher';
import { getWatchStatusStore } from './watchStatusStore';

function syncWatch(
  account: Account,
  services: AppServices,
  connection: WatchConnection,
): () => void {
  const { database } = account.log;
  const status = getWatchStatusStore(database);
  const publisher = createSnapshotPublisher(account, services, connection);
  const handleMessage = createMessageHandler(account, services);

  function handleConnectionError(error: unknown): void {
    services.reportError(error);
    status.setState({ problem: 'connection' });
  }

  function refreshAvailability(): void {
    connection.getAvailability().then((availability) => {
      status.setState({ availability });
      publisher.publishSnapshot();
    }, handleConnectionError);
  }

  status.setState({ lastContactAt: services.keyValueStore.getItem(getLastContactKey(account)) });
  refreshAvailability();
  const unsubscribeFunctions = [
    connection.subscribe({
      onAvailabilityChange: refreshAvailability,
      onError: handleConnectionError,
      onMessage(json) {
        if (handleMessage(json)) publisher.publishSnapshot();
      },
    }),
    services.appLifecycle.subscribe(refreshAvailability),
    getPlayerStore(database).subscribe(publisher.publishChanges),
    // Plans and units change by a commit or a pull, and the sync status is updated after both.
    account.sync.status.subscribe(publisher.publishChanges),
  ];

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    publisher.stop();
  };
}

/** Exchanges plans and the workout in progress with the Apple Watch. Returns a function that stops it. */
export function startWatchSync(account: Account, services: AppServices): () => void {
  const { watchConnection } = services;
  return watchConnection ? syncWatch(account, services, watchConnection) : noop;
}
