import { isEqual, sortBy, zip } from 'es-toolkit';

import { addDays, type DateRange, type LocalDate } from '../../dates';
import { deriveId } from '../../fields';
import type { ExerciseContext } from '../../planner';
import type { PlannedWorkout } from '../../plans';
import { isEnduranceType } from '../../player';
import type { Workout } from '../../workouts';
import type { CoachCardOf } from '../cards';
import { createPlanUpdate } from '../planUpdates';
import { reviewEndurance } from './reviewEndurance';
import { reviewStrength } from './reviewStrength';

const ADJUSTMENT_WINDOW_DAYS = 14;

interface AdjustmentInput extends ExerciseContext {
  workout: Workout;
  /** The planned workout that `workout.plannedId` names. */
  plan: PlannedWorkout;
  /** The planned workouts in `getAdjustmentRange(today)`. Only open ones are changed. */
  comingPlans: PlannedWorkout[];
}

export interface PlanAdjustment {
  reason: string;
  /** `null` when no coming workout changes. Its id is derived from the workout's id. */
  card: CoachCardOf<'planUpdate'> | null;
}

export function getAdjustmentRange(today: LocalDate): DateRange {
  return { firstDate: today, lastDate: addDays(today, ADJUSTMENT_WINDOW_DAYS) };
}

/**
 * Compares a workout with its plan, and proposes targets for the coming ones. Returns `null` when
 * the plan has no target to compare with.
 */
export function adjustPlans({
  workout,
  plan,
  comingPlans,
  ...context
}: AdjustmentInput): PlanAdjustment | null {
  const openPlans = sortBy(
    comingPlans.filter(({ id, status }) => status === 'planned' && id !== plan.id),
    ['date'],
  );
  const reviewWorkout = isEnduranceType(plan.type) ? reviewEndurance : reviewStrength;
  const { findings, adjustedPlans } = reviewWorkout(workout, plan, openPlans, context);
  if (findings.length === 0) return null;

  const reason = findings.join(' ');
  const updates = zip(openPlans, adjustedPlans)
    .filter(([before, after]) => !isEqual(before, after))
    .map(([before, after]) => createPlanUpdate(before, after, context));
  if (updates.length === 0)
    return { reason: `${reason} Nothing in your plan needs to change.`, card: null };
  return {
    reason,
    card: { id: deriveId('adjustmentCard', workout.id), kind: 'planUpdate', reason, updates },
  };
}
