import { findStarterRoutine } from '@workout-meal-log/domain/plans';
import {
  listRoutineUpdates,
  type PlayerState,
  type RoutineUpdate,
} from '@workout-meal-log/domain/player';

import { useRow } from '../../../account/useLogQuery';

export interface ChangedRoutine {
  title: string;
  /** The choices that Finish offers; at least two. */
  updates: RoutineUpdate[];
}

/** Returns `null` unless the workout started from a routine and now differs from it. */
export function useChangedRoutine(state: PlayerState): ChangedRoutine | null {
  const routineId = state.routineId ?? '';
  const routine = useRow('routine', routineId) ?? findStarterRoutine(routineId);
  if (!routine) return null;

  const updates = listRoutineUpdates(state, routine.steps);
  return updates.length > 1 ? { title: routine.title, updates } : null;
}
