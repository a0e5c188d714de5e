import type { LocalDate } from '../dates';
import type { Equipment } from '../exercises';
import { createPlannedWorkout, type PlannedWorkout, type WorkoutTemplate } from '../plans';
import { createEnduranceWorkout } from './enduranceWorkout';
import type { PlanRequest, Session } from './planRequest';
import { scheduleSessions } from './schedule';
import { listSessions } from './sessions';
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

/**
 * Turns `request` into complete planned workouts on distinct dates, in date order.
 *
 * @throws UnfulfillableRequestError when the allowed days cannot hold the sessions.
 */
export function createPlan(request: PlanRequest, context: PlannerContext): PlannedWorkout[] {
  const { today, workouts, existingPlans, createdBy, createId } = context;
  const sessions = listSessions(
    request.sessions,
    workouts.map(({ type }) => type),
  );
  const schedule = scheduleSessions(sessions, request, today, [...workouts, ...existingPlans]);
  return schedule.map(({ date, ...session }) => {
    const template = createTemplate(session, request.equipment, context);
    return {
      ...createPlannedWorkout(template, { id: createId(), date, routineId: null }),
      createdBy,
    };
  });
}
