import { sumBy } from 'es-toolkit';

import type { SetLog } from './setLog';

export interface ExerciseSets {
  exerciseId: string;
  sets: SetLog[];
}

/** Returns one group per exercise, in order of first appearance, so a superset makes two groups. */
export function groupSetsByExercise(sets: readonly SetLog[]): ExerciseSets[] {
  const groups = new Map<string, ExerciseSets>();
  for (const set of sets) {
    const group = groups.get(set.exerciseId) ?? { exerciseId: set.exerciseId, sets: [] };
    group.sets.push(set);
    groups.set(set.exerciseId, group);
  }
  return [...groups.values()];
}

export function isWarmUp({ kind }: Pick<SetLog, 'kind'>): boolean {
  return kind === 'warmUp';
}

/** A skipped set and a failed attempt (0 reps) were not performed. */
export function isPerformedSet(set: SetLog): boolean {
  return set.done && set.reps !== 0;
}

/** Only working sets count toward records, volume and set totals. */
export function isWorkingSet(set: SetLog): boolean {
  return isPerformedSet(set) && !isWarmUp(set);
}

/** Sums weight × reps over the working sets. Assistance is not lifted weight, so it adds nothing. */
export function computeVolumeKg(
  sets: readonly SetLog[],
  getExercise: (exerciseId: string) => { loadType: string },
): number {
  const loadedSets = sets
    .filter(isWorkingSet)
    .filter((set) => getExercise(set.exerciseId).loadType !== 'assisted');
  return sumBy(loadedSets, (set) => (set.weightKg ?? 0) * (set.reps ?? 0));
}
