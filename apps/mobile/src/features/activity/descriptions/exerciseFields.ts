import type { Routine, Step } from '@workout-meal-log/domain/plans';
import type { SetLog, SetValues } from '@workout-meal-log/domain/workouts';
import { compact, groupBy, mapKeys, mapValues, uniq } from 'es-toolkit';

import { describeIntensity } from '../../../formatting/intensity';
import { describeSet, SET_KIND_LABELS } from '../../workouts';
import { type DescriptionContext, formatBoolean, type RowDescription } from './RowDescription';

type Fields = RowDescription['fields'];
type ExerciseItem = Pick<Step, 'exerciseId'>;
type ExerciseSet = SetValues & ExerciseItem & Partial<Pick<SetLog, 'rpe'>>;

function getExerciseName({ exerciseId }: ExerciseItem, context: DescriptionContext): string {
  return exerciseId === null ? 'Rest' : context.getExercise(exerciseId).name;
}

/** Returns a function that makes one field for each exercise, with a line for each of its items. */
function createFieldLister<Item extends ExerciseItem>(
  items: Item[],
  context: DescriptionContext,
): (labelSuffix: string, formatItem: (item: Item) => string) => Fields {
  const itemsByName = groupBy(items, (item) => getExerciseName(item, context));
  return function listFields(labelSuffix, formatItem) {
    const textsByName = mapValues(itemsByName, (group) =>
      compact(group.map(formatItem)).join('\n'),
    );
    return mapKeys(textsByName, (_, name) => `${name} ${labelSuffix}`);
  };
}

function formatSet(set: ExerciseSet, context: DescriptionContext): string {
  if (set.exerciseId === null) return context.formatStopwatch(set.durationSec ?? 0);
  const values = describeSet(set, context.getExercise(set.exerciseId), context);
  const remarks = compact([
    set.kind !== 'normal' && SET_KIND_LABELS[set.kind].toLowerCase(),
    set.rpe && `RPE ${set.rpe}`,
  ]);
  return remarks.length === 0 ? values : `${values} (${remarks.join(', ')})`;
}

function formatOrder(items: ExerciseItem[], context: DescriptionContext): string {
  return uniq(items.map((item) => getExerciseName(item, context))).join('\n');
}

export function listSetFields(sets: ExerciseSet[], context: DescriptionContext): Fields {
  const listFields = createFieldLister(sets, context);
  return listFields('sets', (set) => formatSet(set, context));
}

export function listSetDetails(sets: SetLog[], context: DescriptionContext): Fields {
  const listFields = createFieldLister(sets, context);
  return {
    ...listFields('notes', ({ notes }) => notes),
    'Skipped sets': context.formatNumber(sets.filter(({ done }) => !done).length),
    Exercises: formatOrder(sets, context),
  };
}

export function listStepDetails({ steps, type }: Routine, context: DescriptionContext): Fields {
  const listFields = createFieldLister(steps, context);
  return {
    ...listFields('rest', ({ restSec }) => (restSec > 0 ? context.formatStopwatch(restSec) : '')),
    ...listFields('target', (step) => describeIntensity(step, type, context)),
    ...listFields('count-in', ({ countIn }) => formatBoolean(countIn)),
    ...listFields('linked to next', ({ isLinkedToNext }) => formatBoolean(isLinkedToNext)),
    ...listFields('notes', ({ notes }) => notes),
    Exercises: formatOrder(steps, context),
  };
}
