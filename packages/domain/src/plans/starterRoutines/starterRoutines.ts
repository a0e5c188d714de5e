import { differenceBy } from 'es-toolkit';

import { deriveId } from '../../fields';
import type { Routine } from '../plannedWorkout';
import { createRoutine } from '../templates';
import { ENDURANCE_TEMPLATES } from './endurance';
import { STRENGTH_TEMPLATES } from './strength';
import { YOGA_TEMPLATES } from './yoga';

/** Part of the app, not rows of the log. A routine row with the same id replaces one. */
export const STARTER_ROUTINES: Routine[] = [
  ...STRENGTH_TEMPLATES,
  ...ENDURANCE_TEMPLATES,
  ...YOGA_TEMPLATES,
].map((template) => createRoutine(template, deriveId('starterRoutine', template.title)));

export function findStarterRoutine(routineId: string): Routine | undefined {
  return STARTER_ROUTINES.find(({ id }) => id === routineId);
}

/** Returns the starter routines that are not among the user's `savedRoutines`. */
export function listStarterRoutines(savedRoutines: Routine[]): Routine[] {
  return differenceBy(STARTER_ROUTINES, savedRoutines, ({ id }) => id);
}
