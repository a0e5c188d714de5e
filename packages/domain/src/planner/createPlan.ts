import { minBy } from 'es-toolkit';

import type { LocalDate } from '../dates';
import type { Equipment } from '../exercises';
import { createPlannedWorkout, type PlannedWorkout, type WorkoutTemplate } from '../plans';
import { createEnduranceWorkout } from './enduranceWorkout';
import type { PlanRequest, Session } from './planRequest';
import { countRecoveryConflicts } from './recovery';
import { scheduleSessions } from './schedule';
import { listSessions, listSplits } from './sessions';
import { createStrengthWorkout } from './strengthWorkout';
import type { TrainingHistory } from './trainingHistory';
import { createYogaWorkout } from './yogaWorkout';

export interface PlannerContext extends TrainingHistory {
  today: LocalDate;
  /** New sessions avoid their dates where possible. */
  existingPlans: PlannedWorkout[];
  createdBy: PlannedWorkout['createdBy'];
  createId: () => string;
}

function createTemplate(
  session: Session,
  equipment: Equipment[],
  history: TrainingHistory,
): WorkoutTemplate {
  switch (session.type) {
    case 'strength':
      return createStrengthWorkout(session, equipment, history);
    case 'run':
    case 'ride':
      return createEnduranceWorkout(session.type, session, history);
    case 'yoga':
      return createYogaWorkout(session, history.units);
  }
}

function planSessions(
  sessions: Session[],
  request: PlanRequest,
  context: PlannerContext,
): PlannedWorkout[] {
  const { today, workouts, existingPlans, createdBy, createId } = context;
  const drafts = sessions.map((session) => ({
    weekday: session.weekday,
    template: createTemplate(session, request.equipment, context),
  }));
  const schedule = scheduleSessions(drafts, request, today, [...workouts, ...existingPlans]);
  return schedule.map(({ date, template }) => ({
    ...createPlannedWorkout(template, { id: createId(), date, routineId: null }),
    createdBy,
  }));
}

/**
 * Turns `request` into complete planned workouts on distinct dates, in date order. It takes the
 * first strength split that leaves the fewest muscles without a day to recover.
 *
 * @throws UnfulfillableRequestError when the allowed days cannot hold the sessions.
 */
export function createPlan(request: PlanRequest, context: PlannerContext): PlannedWorkout[] {
  const { workouts, existingPlans } = context;
  const trainedTypes = workouts.map(({ type }) => type);
  const candidates = listSplits(request.sessions).map((split) =>
    planSessions(listSessions(request.sessions, trainedTypes, split), request, context),
  );
  const otherWorkouts = [...workouts, ...existingPlans];
  return minBy(candidates, (plans) => countRecoveryConflicts(plans, otherWorkouts)) ?? [];
}
