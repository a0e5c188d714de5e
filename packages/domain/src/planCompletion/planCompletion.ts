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
