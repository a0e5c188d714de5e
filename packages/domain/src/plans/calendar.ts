import { addDays, type DateRange, DAYS_PER_WEEK, listDates, type LocalDate } from '../dates';
import { deriveId } from '../fields';
import type { Workout } from '../workouts';
import type { PlannedWorkout, Routine } from './plannedWorkout';
import type { Step } from './step';
import { createPlannedWorkout } from './templates';

/** `missed` is derived from the date, so no device has to write it at midnight. */
type PlanState = PlannedWorkout['status'] | 'missed';

export interface CalendarDay {
  date: LocalDate;
  workouts: Workout[];
  /** Excludes those that are done: their logged workouts represent them. */
  plans: PlannedWorkout[];
}

export function getPlanState({ status, date }: PlannedWorkout, today: LocalDate): PlanState {
  return status === 'planned' && date < today ? 'missed' : status;
}

export function buildCalendarDays(
  range: DateRange,
  plans: PlannedWorkout[],
  workouts: Workout[],
): CalendarDay[] {
  return listDates(range).map((date) => ({
    date,
    workouts: workouts.filter((workout) => workout.date === date),
    plans: plans.filter((plan) => plan.date === date && plan.status !== 'done'),
  }));
}

export function isEmptyDay({ workouts, plans }: CalendarDay): boolean {
  return workouts.length === 0 && plans.length === 0;
}

/** Moving a skipped or discarded workout also reopens it. */
export function movePlan(plan: PlannedWorkout, date: LocalDate): PlannedWorkout {
  return { ...plan, date, status: plan.status === 'done' ? 'done' : 'planned' };
}

/** Finishing a strength workout saves its new weights to the routine, not to the plan. */
function getCurrentSteps(plan: PlannedWorkout, routines: Routine[]): Step[] {
  if (plan.type !== 'strength' || plan.status !== 'done') return plan.steps;
  return routines.find(({ id }) => id === plan.routineId)?.steps ?? plan.steps;
}

/** The id of the copy is derived, so a double tap or a second device creates it once. */
export function copyPlanToNextWeek(plan: PlannedWorkout, routines: Routine[]): PlannedWorkout {
  const date = addDays(plan.date, DAYS_PER_WEEK);
  const id = deriveId('planCopy', plan.id, date);
  const template = { ...plan, steps: getCurrentSteps(plan, routines) };
  return createPlannedWorkout(template, { id, date, routineId: plan.routineId });
}
