import { type Routine, STARTER_ROUTINES } from '@workout-meal-log/domain/plans';
import { uniqBy } from 'es-toolkit';

import { useLogQuery } from '../../../account/useLogQuery';
import { useStartWorkout } from '../../player';
import { readRoutines } from '../planQueries';

const PREVIEW_ROUTINE_COUNT = 6;

/** The user's own routines, without the starter routines. */
export function useRoutines(): Routine[] {
  return useLogQuery({ key: ['routines'], dependsOn: ['routine'], read: readRoutines });
}

/** The user's first routines, or one starter routine of each type while the user has none. */
export function useRoutinePreview(): { title: string; routines: Routine[] } {
  const routines = useRoutines();
  if (routines.length === 0) {
    return { title: 'Starter routines', routines: uniqBy(STARTER_ROUTINES, ({ type }) => type) };
  }
  return { title: 'Your routines', routines: routines.slice(0, PREVIEW_ROUTINE_COUNT) };
}

export function useStartRoutine(): (routine: Routine) => void {
  const startWorkout = useStartWorkout();
  return ({ id, title, type, steps }) => startWorkout({ title, type, steps, routineId: id });
}
