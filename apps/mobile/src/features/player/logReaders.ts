import { createExerciseCatalog, type Exercise } from '@workout-meal-log/domain/exercises';
import type { PlayerStep } from '@workout-meal-log/domain/player';
import { PROFILE_ID } from '@workout-meal-log/domain/profile';
import { compact } from 'es-toolkit';

import { readRow } from '../../database/rows';
import {
  createQuantityFormatter,
  type QuantityFormatter,
} from '../../formatting/quantityFormatter';
import type { AppServices } from '../../services/AppServices';
import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { getStepExercise } from './describeEntry';

/** What `useFormatter` and `useExercises` give a screen, for the code that runs without one. */
export interface LogReaders {
  readFormatter: () => QuantityFormatter;
  readExercise: (step: PlayerStep) => Exercise;
}

export function createLogReaders(
  database: SqliteDatabase,
  { locale, defaultUnits }: Pick<AppServices['localization'], 'locale' | 'defaultUnits'>,
): LogReaders {
  return {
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
