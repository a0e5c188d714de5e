import type { Exercise, ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import type { PlayerStep, SetEntry } from '@workout-meal-log/domain/player';
import { lowerFirst } from 'es-toolkit';

import { EFFORT_LABELS } from '../../formatting/intensity';

/** A step without an exercise id resolves to the catalog's unknown exercise. */
export function getStepExercise(step: PlayerStep, catalog: ExerciseCatalog): Exercise {
  return catalog.getExercise(step.exerciseId ?? '');
}

/** `3 of 4` */
export function describeSetIndex({ step, setIndex }: SetEntry): string {
  return `${setIndex + 1} of ${step.sets.length}`;
}

/** `Set 3 of 4` or `Hold 2 of 3` */
export function describeSetPosition(entry: SetEntry): string {
  return `${entry.step.kind === 'time' ? 'Hold' : 'Set'} ${describeSetIndex(entry)}`;
}

/** `Easy running`, or `Running` for a step without an effort. */
export function describeInterval({ effort }: PlayerStep, { name }: Exercise): string {
  return effort ? `${EFFORT_LABELS[effort]} ${lowerFirst(name)}` : name;
}
