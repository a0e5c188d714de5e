import { type ChangeDraft, draftCreate, draftDelete, draftSave } from '../changes';
import { draftWorkoutCreation } from '../planCompletion';
import type { PlannedWorkout } from '../plans';
import type { CoachCard, PlanUpdate } from './cards';

function draftPlanUpdate({ before, after }: PlanUpdate): ChangeDraft {
  return after === null
    ? draftDelete('plannedWorkout', before)
    : draftSave('plannedWorkout', before, after);
}

/**
 * Returns the writes that accepting `card` makes; none for a card that only shows something. The
 * row ids come from the card, so committing the drafts twice saves once.
 *
 * A workout card completes the matching one of `plannedWorkouts`, the plans of its date.
 */
export function draftCardChanges(
  card: CoachCard,
  plannedWorkouts: PlannedWorkout[] = [],
): ChangeDraft[] {
  switch (card.kind) {
    case 'plan':
      return card.plannedWorkouts.map((plan) => draftCreate('plannedWorkout', plan));
    case 'planUpdate':
      return card.updates.map(draftPlanUpdate);
    case 'food':
      return [draftCreate('foodEntry', card.foodEntry)];
    case 'workout':
      return draftWorkoutCreation(card.workout, plannedWorkouts);
    case 'bodyMetric':
      return [draftCreate('bodyMetric', card.bodyMetric)];
    case 'exercise':
    case 'comparison':
      return [];
  }
}
