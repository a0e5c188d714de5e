import { createExerciseCatalog, type Exercise } from '@workout-meal-log/domain/exercises';
import type { PlayerAction, PlayerState, PlayerStep } from '@workout-meal-log/domain/player';
import { PROFILE_ID } from '@workout-meal-log/domain/profile';
import { compact } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { Log } from '../../../database/Log';
import { readRow } from '../../../database/rows';
import {
  createQuantityFormatter,
  type QuantityFormatter,
} from '../../../formatting/quantityFormatter';
import type { AppServices } from '../../../services/AppServices';
import { getStepExercise } from '../describeEntry';
import { dispatchPlayerAction, getPlayerStore } from '../store/playerStore';

/** What hooks give a screen, for the code that runs without one. */
export interface DriverContext {
  services: AppServices;
  store: StoreApi<PlayerState | null>;
  dispatch: (action: PlayerAction) => void;
  readFormatter: () => QuantityFormatter;
  readExercise: (step: PlayerStep) => Exercise;
}

export function createDriverContext(log: Log, services: AppServices): DriverContext {
  const { database } = log;
  const { locale, defaultUnits } = services.localization;
  return {
    services,
    store: getPlayerStore(database),
    dispatch(action) {
      try {
        dispatchPlayerAction(log, action);
      } catch (error) {
        services.reportError(error);
      }
    },
    readFormatter() {
      const profile = readRow(database, 'profile', PROFILE_ID);
      return createQuantityFormatter(locale, profile?.units ?? defaultUnits);
    },
    readExercise(step) {
      const customExercise =
        step.exerciseId && readRow(database, 'customExercise', step.exerciseId);
      return getStepExercise(step, createExerciseCatalog(compact([customExercise])));
    },
  };
}
