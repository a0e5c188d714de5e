import { expect, test } from '@jest/globals';
import { type ChangeDraft, draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import { createExerciseCatalog } from '@workout-meal-log/domain/exercises';
import type { PlannedWorkout, Step } from '@workout-meal-log/domain/plans';
import type { SetLog } from '@workout-meal-log/domain/workouts';
import { buildChange } from '@workout-meal-log/test/builders/changes';
import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildPlannedWorkout, buildStep } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';

import { createDateFormatter } from '../../../formatting/dateFormatter';
import { createQuantityFormatter } from '../../../formatting/quantityFormatter';
import { describeChange } from './describeChange';

const context = {
  ...createDateFormatter({ locale: 'en-GB', timeZone: 'UTC', today: '2026-06-10' }),
  ...createQuantityFormatter('en-GB', 'metric'),
  getExercise: createExerciseCatalog([]).getExercise,
};

const pullUps = buildStep({ exerciseId: 'pull-up' });
const plan = buildPlannedWorkout({ title: 'Upper body', steps: [buildStep(), pullUps] });
const workout = buildWorkout({ durationSec: 1500, sets: [buildSet()] });
const entry = buildFoodEntry();
const exercise = buildCustomExercise();

function describeDraft(draft: ChangeDraft) {
  return describeChange(buildChange(draft), context);
}

function draftPlanUpdate(fields: Partial<PlannedWorkout>) {
  return draftSave('plannedWorkout', plan, { ...plan, ...fields });
}

function draftStepUpdate(fields: Partial<Step>) {
  return draftPlanUpdate({ steps: [buildStep(fields), pullUps] });
}

function draftSetUpdate(fields: Partial<SetLog>) {
  return draftSave('workout', workout, { ...workout, sets: [buildSet(fields)] });
}

test.each([
  ['Planned Upper body', draftCreate('plannedWorkout', plan)],
  ['Moved Upper body', draftPlanUpdate({ date: '2026-06-20' })],
  ['Skipped Upper body', draftPlanUpdate({ status: 'skipped' })],
  ['Discarded Upper body', draftPlanUpdate({ status: 'discarded' })],
  ['Changed planned Upper body', draftPlanUpdate({ notes: 'Go light' })],
])('titles a change "%s"', (expectedTitle, draft) => {
  expect(describeDraft(draft).title).toBe(expectedTitle);
});

test.each([
  ['Bench press sets', draftSetUpdate({ rpe: 8 })],
  ['Bench press notes', draftSetUpdate({ notes: 'Wide grip' })],
  ['Duration', draftSave('workout', workout, { ...workout, durationSec: 1510 })],
  ['Bench press rest', draftStepUpdate({ restSec: 105 })],
  ['Bench press target', draftStepUpdate({ effort: 'hard' })],
  ['Bench press count-in', draftStepUpdate({ countIn: true })],
  ['Bench press linked to next', draftStepUpdate({ isLinkedToNext: true })],
  ['Exercises', draftPlanUpdate({ steps: [pullUps, buildStep()] })],
  ['Portion', draftSave('foodEntry', entry, { ...entry, portionLabel: '1 mug' })],
  ['Portions', draftSave('foodEntry', entry, { ...entry, portionFactor: 1.5 })],
  ['Time eaten', draftSave('foodEntry', entry, { ...entry, eatenAt: '2026-06-10T19:17:00.000Z' })],
  ['Archived', draftSave('customExercise', exercise, { ...exercise, isArchived: true })],
  ['Animation', draftSave('customExercise', exercise, { ...exercise, animationId: 'deadlift' })],
])('lists "%s" as the only difference of an update', (expectedLabel, draft) => {
  expect(describeDraft(draft).differences).toMatchObject([{ label: expectedLabel }]);
});
