import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBatch } from '../../database/commitChanges';
import { deleteCursors, updateConnection } from './connectionQueries';
import { createSyncTasks, type HealthSyncContext } from './createSyncTasks';
import { type HealthSyncState, readInitialState, readStoredState } from './healthSyncState';
import { queueWorkoutsWithHiddenRoute, readWorkoutsWithHiddenRoute } from './read/workoutQueue';
import { readDueWrites } from './write/writePendingEntries';

export interface HealthSync {
  state: StoreApi<HealthSyncState>;
  /** Asks for access and starts the history import. Resolves when the user has answered. */
  connect: () => Promise<void>;
  /** Keeps what was read and what was written. */
  disconnect: () => void;
  /** Reads the whole history again, which adds only what the log lacks. */
  importHistory: () => void;
  /** Asks for the newest withheld route. The system's dialog also offers to allow all of them. */
  requestHiddenRoutes: () => Promise<void>;
  /** Reads and writes. A failure is reported in `state`. */
  requestSync: () => Promise<void>;
  /** Starts the write-back if an entry is due. After a failure it waits for the retry. */
  requestWriteBack: () => void;
  stop: () => void;
}

export function createHealthSync(context: HealthSyncContext): HealthSync {
  const { log, services } = context;
  const { database } = log;
  const state = createStore(() => readInitialState(database));
  const { readTask, writeTask, stopTasks } = createSyncTasks(context, state);

  function importHistory(): void {
    database.transaction(() => {
      deleteCursors(database);
      updateConnection(database, { isConnected: true, historyBatch: createBatch(log, 'health') });
    });
    state.setState({ ...readStoredState(database), progress: null });
    void readTask.request();
  }

  return {
    state,
    importHistory,
    stop: stopTasks,

    async connect() {
      await services.healthStore.requestAccess();
      state.setState({ access: await services.healthStore.getAccess() });
      importHistory();
    },

    disconnect() {
      updateConnection(database, { isConnected: false });
      state.setState({ isConnected: false, access: null });
    },

    async requestHiddenRoutes() {
      const [newestWorkout] = readWorkoutsWithHiddenRoute(database);
      if (newestWorkout) await services.healthStore.requestRouteConsent?.(newestWorkout.externalId);
      queueWorkoutsWithHiddenRoute(database);
      await readTask.request();
    },

    async requestSync() {
      await Promise.all([writeTask.request(), readTask.request()]);
    },

    requestWriteBack() {
      const { isConnected, hasWriteFailed } = state.getState();
      if (isConnected && !hasWriteFailed && readDueWrites(log).length > 0) void writeTask.request();
    },
  };
}
