import type { Exercise, ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import type { PlayerStep, SetEntry } from '@workout-meal-log/domain/player';
import { isWarmUp } from '@workout-meal-log/domain/workouts';
import { lowerFirst } from 'es-toolkit';

import { EFFORT_LABELS } from '../../formatting/intensity';

/** A step without an exercise id resolves to the catalog's unknown exercise. */
export function getStepExercise(step: PlayerStep, catalog: ExerciseCatalog): Exercise {
  return catalog.getExercise(step.exerciseId ?? '');
}

/** `3 of 4`. Warm-ups are counted apart, as in the set table. */
export function describeSetIndex({ step, set }: SetEntry): string {
  const sets = step.sets.filter((otherSet) => isWarmUp(otherSet) === isWarmUp(set));
  return `${sets.indexOf(set) + 1} of ${sets.length}`;
}

/** `Set 3 of 4`, `Warm-up 1 of 2` or `Hold 2 of 3` */
export function describeSetPosition(entry: SetEntry): string {
  const setNoun = entry.step.kind === 'time' ? 'Hold' : 'Set';
  return `${isWarmUp(entry.set) ? 'Warm-up' : setNoun} ${describeSetIndex(entry)}`;
}

/** `Easy running`, or `Running` for a step without an effort. */
export function describeInterval({ effort }: PlayerStep, { name }: Exercise): string {
  return effort ? `${EFFORT_LABELS[effort]} ${lowerFirst(name)}` : name;
}
