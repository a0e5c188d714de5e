import type { Change, EntityName, RowByEntity } from '@workout-meal-log/domain/changes';
import { invariant } from 'es-toolkit';

import { describeBodyMetric, describeProfile, describeSleepNight } from './bodyDescriptions';
import { getChangeTitle } from './changeTitles';
import { describeImportBatch } from './importDescriptions';
import { describeDailyTarget, describeFoodEntry, describeSavedFood } from './nutritionDescriptions';
import type { DescriptionContext, RowDescription } from './RowDescription';
import {
  describeCustomExercise,
  describePlannedWorkout,
  describeRoutine,
  describeWorkoutRow,
  describeWorkoutSamples,
} from './trainingDescriptions';

const MAX_INLINE_DIFFERENCE_LENGTH = 28;

const ROW_DESCRIBERS: {
  [Entity in EntityName]: (row: RowByEntity[Entity], context: DescriptionContext) => RowDescription;
} = {
  profile: describeProfile,
  dailyTarget: describeDailyTarget,
  bodyMetric: describeBodyMetric,
  foodEntry: describeFoodEntry,
  savedFood: describeSavedFood,
  sleepNight: describeSleepNight,
  workout: describeWorkoutRow,
  workoutSamples: describeWorkoutSamples,
  plannedWorkout: describePlannedWorkout,
  routine: describeRoutine,
  customExercise: describeCustomExercise,
  importBatch: describeImportBatch,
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

function listDifferences(
  before: RowDescription['fields'] = {},
  after: RowDescription['fields'] = {},
): FieldDifference[] {
  return Object.keys({ ...before, ...after })
    .map((label) => ({ label, before: before[label] ?? '', after: after[label] ?? '' }))
    .filter((difference) => difference.before !== difference.after);
}

/** Leaves out the details of a part that only one side has, such as an added exercise. */
function listChangedDetails(
  before: RowDescription['fields'] = {},
  after: RowDescription['fields'] = {},
): FieldDifference[] {
  return listDifferences(before, after).filter(({ label }) => label in before && label in after);
}

function summarizeDifference({ label, before, after }: FieldDifference): string {
  const text = `${before} to ${after}`;
  const fitsInline = text.length <= MAX_INLINE_DIFFERENCE_LENGTH && !text.includes('\n');
  return before !== '' && after !== '' && fitsInline ? text : label;
}

export function describeRow<Entity extends EntityName>(
  entity: Entity,
  row: RowByEntity[Entity],
  context: DescriptionContext,
): RowDescription {
  return ROW_DESCRIBERS[entity](row, context);
}

export function describeChange<Entity extends EntityName>(
  change: Change<Entity>,
  context: DescriptionContext,
): ChangeDescription {
  const before = change.before && describeRow(change.entity, change.before, context);
  const after = change.after && describeRow(change.entity, change.after, context);
  const row = after ?? before;
  invariant(row, `Change ${change.id} has neither before nor after`);

  const fieldDifferences = listDifferences(before?.fields, after?.fields);
  const detailDifferences = listChangedDetails(before?.details, after?.details);
  const differences = [...fieldDifferences, ...detailDifferences];
  // The value of a detail, such as "Yes", says little without its label.
  const updateSummary = fieldDifferences.map(summarizeDifference)[0] ?? detailDifferences[0]?.label;
  const summary = change.operation === 'update' && updateSummary ? updateSummary : row.summary;
  return { ...row, title: getChangeTitle(change, row), summary, differences };
}
