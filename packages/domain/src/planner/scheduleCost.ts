import { sumBy } from 'es-toolkit';

import { DAYS_PER_WEEK } from '../dates';
import type { Muscle } from '../exercises';
import type { WorkoutType } from '../workouts';

const SAME_DAY_COST = 100;
const RECOVERY_CONFLICT_COST = 60;
const SAME_TYPE_COST_FACTOR = 2;
// A user who asks for one session expects it soon.
const SINGLE_SESSION_COST_PER_DAY = 1;

export interface TrainingDay {
  /** Counted from the first date of the planned period. */
  dayIndex: number;
  type: WorkoutType;
  loadedMuscles: Muscle[];
}

function computeSpacingCost(first: TrainingDay, second: TrainingDay, gapDays: number): number {
  const cost = gapDays === 0 ? SAME_DAY_COST : 1 / gapDays ** 2;
  return first.type === second.type ? cost * SAME_TYPE_COST_FACTOR : cost;
}

function computeRecoveryCost(first: TrainingDay, second: TrainingDay, gapDays: number): number {
  const isConflict =
    gapDays <= 1 && first.loadedMuscles.some((muscle) => second.loadedMuscles.includes(muscle));
  return isConflict ? RECOVERY_CONFLICT_COST : 0;
}

/** Grows as sessions come closer to each other and to `existingDays`. */
export function computeScheduleCost(schedule: TrainingDay[], existingDays: TrainingDay[]): number {
  return sumBy(schedule, (session) => {
    const laterSessions = schedule.filter(({ dayIndex }) => dayIndex > session.dayIndex);
    const internalCost = sumBy(laterSessions, (other) => {
      const gapDays = other.dayIndex - session.dayIndex;
      // A week is usually repeated, so its last day is adjacent to its first.
      const cyclicGapDays = Math.min(gapDays, DAYS_PER_WEEK - gapDays);
      return (
        computeSpacingCost(session, other, cyclicGapDays) +
        computeRecoveryCost(session, other, gapDays)
      );
    });
    const externalCost = sumBy(existingDays, (other) => {
      const gapDays = Math.abs(other.dayIndex - session.dayIndex);
      return (
        computeSpacingCost(session, other, gapDays) + computeRecoveryCost(session, other, gapDays)
      );
    });
    const delayCost = schedule.length === 1 ? session.dayIndex * SINGLE_SESSION_COST_PER_DAY : 0;
    return internalCost + externalCost + delayCost;
  });
}
