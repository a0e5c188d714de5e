import { QueryClient } from '@tanstack/react-query';
import type { Session } from '@workout-meal-log/domain/api';

import type { Account } from '../account/Account';
import { invalidateLogQueries } from '../account/logQueryCache';
import { createApiClient } from '../api/createApiClient';
import { rollBackInterruptedBatches } from '../database/commitInSlices';
import type { Log } from '../database/Log';
import { migrateDatabase } from '../database/migrateDatabase';
import type { CoreServices } from '../services/CoreServices';
import { createSyncScheduler } from '../sync/createSyncScheduler';
import { COMMIT_HANDLERS } from './commitHandlers';
import { startTimeZoneUpdates } from './timeZoneUpdates';
import { startWeeklyAdjustments } from './weeklyAdjustments';

/** Opens and migrates the account's database, and starts its sync and automatic writes. */
export async function openAccount(session: Session, services: CoreServices): Promise<Account> {
  const connection = await services.openLogDatabase(session.userId);
  migrateDatabase(connection.database);

  const api = createApiClient(services, session.token);
  const queryClient = new QueryClient();
  const log: Log = {
    database: connection.database,
    clock: services.clock,
    createId: services.createId,
    commitHandlers: COMMIT_HANDLERS,
    onWrite: (entities) => invalidateLogQueries(queryClient, entities),
    onCommit: () => void sync.requestSync(),
  };
  // After a failure the log stays readable, and the next sync attempt repeats the rollback.
  await rollBackInterruptedBatches(log).catch(services.reportError);
  const sync = createSyncScheduler(log, api, services);
  void sync.requestSync();
  const stopWeeklyAdjustments = startWeeklyAdjustments(log, sync, services);
  const stopTimeZoneUpdates = startTimeZoneUpdates(log, sync, services);

  async function closeAccount(): Promise<void> {
    stopTimeZoneUpdates();
    stopWeeklyAdjustments();
    await sync.stop();
    queryClient.clear();
    await connection.close();
  }

  return { session, api, log, sync, queryClient, close: closeAccount };
}
