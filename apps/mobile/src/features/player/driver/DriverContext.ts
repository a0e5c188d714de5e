import type { PlayerAction, PlayerState } from '@workout-meal-log/domain/player';
import type { StoreApi } from 'zustand/vanilla';

import type { Log } from '../../../database/Log';
import type { AppServices } from '../../../services/AppServices';
import { createLogReaders, type LogReaders } from '../logReaders';
import { dispatchPlayerAction, getPlayerStore } from '../store/playerStore';

/** What hooks give a screen, for the code that runs without one. */
export interface DriverContext extends LogReaders {
  services: AppServices;
  store: StoreApi<PlayerState | null>;
  dispatch: (action: PlayerAction) => void;
}

export function createDriverContext(log: Log, services: AppServices): DriverContext {
  return {
    ...createLogReaders(log.database, services.localization),
    services,
    store: getPlayerStore(log.database),
    dispatch(action) {
      try {
        dispatchPlayerAction(log, action);
      } catch (error) {
        services.reportError(error);
      }
    },
  };
}
