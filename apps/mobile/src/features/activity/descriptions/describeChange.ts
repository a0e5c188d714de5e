import type { Change, EntityName, RowByEntity } from '@workout-meal-log/domain/changes';
import { invariant } from 'es-toolkit';

import type { BatchSummary } from '../activityQueries';
import { describeBodyMetric, describeProfile, describeSleepNight } from './bodyDescriptions';
import { describeDailyTarget, describeFoodEntry, describeSavedFood } from './nutritionDescriptions';
import type { DescriptionContext, RowDescription } from './RowDescription';
import {
  describeCustomExercise,
  describePlannedWorkout,
  describeRoutine,
  describeWorkout,
  describeWorkoutSamples,
} from './trainingDescriptions';

const MAX_INLINE_DIFFERENCE_LENGTH = 28;
const VERBS = { create: 'Added', update: 'Changed', delete: 'Deleted' };

const ROW_DESCRIBERS: {
  [Entity in EntityName]: (row: RowByEntity[Entity], context: DescriptionContext) => RowDescription;
} = {
  profile: describeProfile,
  dailyTarget: describeDailyTarget,
  bodyMetric: describeBodyMetric,
  foodEntry: describeFoodEntry,
  savedFood: describeSavedFood,
  sleepNight: describeSleepNight,
  workout: describeWorkout,
  workoutSamples: describeWorkoutSamples,
  plannedWorkout: describePlannedWorkout,
  routine: describeRoutine,
  customExercise: describeCustomExercise,
};

/** A side is empty when the field had no value. */
export interface FieldDifference {
  label: string;
  before: string;
  after: string;
}

export interface ChangeDescription extends Omit<RowDescription, 'fields'> {
  title: string;
  differences: FieldDifference[];
}

function getVerb({ operation, actor }: Pick<Change, 'operation' | 'actor'>): string {
  return operation === 'create' && actor === 'import' ? 'Imported' : VERBS[operation];
}

function listDifferences(
  before: RowDescription['fields'] = {},
  after: RowDescription['fields'] = {},
): FieldDifference[] {
  return Object.keys({ ...before, ...after })
    .map((label) => ({ label, before: before[label] ?? '', after: after[label] ?? '' }))
    .filter((difference) => difference.before !== difference.after);
}

function summarizeDifference({ label, before, after }: FieldDifference): string {
  const text = `${before} to ${after}`;
  const fitsInline = text.length <= MAX_INLINE_DIFFERENCE_LENGTH && !text.includes('\n');
  return before !== '' && after !== '' && fitsInline ? text : label;
}

export function describeChange<Entity extends EntityName>(
  change: Change<Entity>,
  context: DescriptionContext,
): ChangeDescription {
  const describeRow = ROW_DESCRIBERS[change.entity];
  const before = change.before && describeRow(change.before, context);
  const after = change.after && describeRow(change.after, context);
  const row = after ?? before;
  invariant(row, `Change ${change.id} has neither before nor after`);

  const differences = listDifferences(before?.fields, after?.fields);
  const [firstDifference] = differences;
  const summary =
    change.operation === 'update' && firstDifference
      ? summarizeDifference(firstDifference)
      : row.summary;
  return { ...row, title: `${getVerb(change)} ${row.name}`, summary, differences };
}

export function describeBatch(
  { mainChange, entryCount, isUniform }: BatchSummary,
  context: DescriptionContext,
): ChangeDescription {
  const description = describeChange(mainChange, context);
  if (entryCount === 1) return description;

  const countText = context.formatNumber(entryCount);
  const title = isUniform
    ? `${getVerb(mainChange)} ${countText} ${description.pluralName}`
    : `${mainChange.actor === 'import' ? 'Imported' : 'Changed'} ${countText} entries`;
  return { ...description, title, summary: '' };
}
