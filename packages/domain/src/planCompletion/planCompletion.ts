import { compact } from 'es-toolkit';

import { type ChangeDraft, draftCreate, draftDelete, draftSave } from '../changes';
import type { PlannedWorkout } from '../plans';
import type { Workout } from '../workouts';

function findCompletedPlan(
  workout: Workout,
  plannedWorkouts: PlannedWorkout[],
): PlannedWorkout | undefined {
  const namedPlan = plannedWorkouts.find(({ id }) => id === workout.plannedId);
  if (namedPlan) return namedPlan;

  return plannedWorkouts.find(
    ({ date, type, status }) =>
      date === workout.date && type === workout.type && status === 'planned',
  );
}

/**
 * Drafts the creation of `workout` and the completion of its planned workout: the one that
 * `plannedId` names, else the first open one of the same date and type.
 *
 * `plannedWorkouts` holds those of `workout.date`, and the one that `plannedId` names if it has
 * another date.
 */
export function draftWorkoutCreation(
  workout: Workout,
  plannedWorkouts: PlannedWorkout[],
): ChangeDraft[] {
  const plan = findCompletedPlan(workout, plannedWorkouts);
  const creation = draftCreate('workout', { ...workout, plannedId: plan?.id ?? null });
  if (!plan || plan.status === 'done') return [creation];

  return [creation, draftSave('plannedWorkout', plan, { ...plan, status: 'done' })];
}

/** Drafts the deletion of `workout`, and reopens `plan`, the row that its `plannedId` names. */
export function draftWorkoutDeletion(workout: Workout, plan: PlannedWorkout | null): ChangeDraft[] {
  const deletion = draftDelete('workout', workout);
  if (plan?.status !== 'done') return [deletion];

  return [deletion, draftSave('plannedWorkout', plan, { ...plan, status: 'planned' })];
}

export function hasSameDateAndType(
  workout: Workout,
  other: Workout | PlannedWorkout | null,
): boolean {
  return workout.date === other?.date && workout.type === other.type;
}

/**
 * Drafts an edit. A new date or type reopens `plan`, the row that `before.plannedId` names, and
 * completes the matching one of `plannedWorkouts`, the plans of `after.date`.
 */
export function draftWorkoutUpdate(
  before: Workout,
  after: Workout,
  plan: PlannedWorkout | null,
  plannedWorkouts: PlannedWorkout[],
): ChangeDraft[] {
  if (hasSameDateAndType(after, before) || hasSameDateAndType(after, plan)) {
    return [draftSave('workout', before, after)];
  }

  // For the plans, the edit is the deletion of `before` and the creation of `after`.
  const isPlanDraft = ({ entity }: ChangeDraft): boolean => entity === 'plannedWorkout';
  const reopening = draftWorkoutDeletion(before, plan).find(isPlanDraft);
  const creationDrafts = draftWorkoutCreation({ ...after, plannedId: null }, plannedWorkouts);
  const completion = creationDrafts.find(isPlanDraft);
  const plannedId = completion?.entityId ?? null;
  return compact([draftSave('workout', before, { ...after, plannedId }), completion, reopening]);
}
