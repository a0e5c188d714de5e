import {
  listStarterRoutines,
  type Routine,
  STARTER_ROUTINES,
} from '@workout-meal-log/domain/plans';
import { union, uniq, uniqBy } from 'es-toolkit';

import { useLogQuery } from '../../../account/useLogQuery';
import { useStartWorkout } from '../../player';
import { readRecentWorkoutTitles, readRoutines } from '../planQueries';

const PREVIEW_ROUTINE_COUNT = 6;

/** The user's own routines, without the starter routines. */
export function useRoutines(): Routine[] {
  return useLogQuery({ key: ['routines'], dependsOn: ['routine'], read: readRoutines });
}

/** A workout does not store its routine, so the title identifies it. */
export function useRecentRoutines(savedRoutines: Routine[]): Routine[] {
  const recentTitles = useLogQuery({
    key: ['recentWorkoutTitles'],
    dependsOn: ['workout'],
    read: readRecentWorkoutTitles,
  });
  const routines = [...savedRoutines, ...listStarterRoutines(savedRoutines)];
  return uniq(recentTitles).flatMap(
    (title) => routines.find((routine) => routine.title === title) ?? [],
  );
}

/** Recently performed routines, then the user's own or, without any, one starter of each type. */
export function useRoutinePreview(): { title: string; routines: Routine[] } {
  const savedRoutines = useRoutines();
  const recentRoutines = useRecentRoutines(savedRoutines);
  const hasSaved = savedRoutines.length > 0;
  const otherRoutines = hasSaved ? savedRoutines : uniqBy(STARTER_ROUTINES, ({ type }) => type);
  return {
    title: hasSaved ? 'Your routines' : 'Starter routines',
    routines: union(recentRoutines, otherRoutines).slice(0, PREVIEW_ROUTINE_COUNT),
  };
}

export function useStartRoutine(): (routine: Routine) => void {
  const startWorkout = useStartWorkout();
  return ({ id, title, type, steps }) => startWorkout({ title, type, steps, routineId: id });
}
