import { deriveId } from '../../fields';
import type { Routine } from '../plannedWorkout';
import { createRoutine } from '../templates';
import { ENDURANCE_TEMPLATES } from './endurance';
import { STRENGTH_TEMPLATES } from './strength';
import { YOGA_TEMPLATES } from './yoga';

/** Part of the app, not rows of the log. A user edits a saved copy. */
export const STARTER_ROUTINES: Routine[] = [
  ...STRENGTH_TEMPLATES,
  ...ENDURANCE_TEMPLATES,
  ...YOGA_TEMPLATES,
].map((template) => createRoutine(template, deriveId('starterRoutine', template.title)));

export function findStarterRoutine(routineId: string): Routine | undefined {
  return STARTER_ROUTINES.find(({ id }) => id === routineId);
}

/** The `routineId` of a workout that is made from `routine`. A starter routine has no row. */
export function getRoutineRowId({ id }: Routine): string | null {
  return findStarterRoutine(id) ? null : id;
}
