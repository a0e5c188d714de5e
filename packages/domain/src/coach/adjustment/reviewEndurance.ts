import { mean } from 'es-toolkit';

import { changeDifficulty, type ExerciseContext, findMainGroup } from '../../planner';
import { estimateDurationSec, type PlannedWorkout } from '../../plans';
import { computePace } from '../../routes';
import { isPerformedSet, type Workout } from '../../workouts';
import { classifyMiss, type Outcome, type Review } from './outcome';

const MIN_MET_COMPLETION = 0.95;
const PACE_TOLERANCE_FACTOR = 1.05;

/** Divides the time spent by the time that the whole plan takes at the workout's average pace. */
function computeCompletion(workout: Workout, plan: PlannedWorkout): number {
  const averagePace = computePace(workout.durationSec, workout.distanceM);
  const steps = plan.steps.map((step) => {
    const paces = [averagePace, step.paceSecPerKm].filter((pace) => pace !== null);
    // A fast step is faster than the average, which includes the warm-up.
    const isFast = step.effort !== null && step.effort !== 'easy' && paces.length > 0;
    return { ...step, paceSecPerKm: isFast ? Math.min(...paces) : (paces[0] ?? null) };
  });
  return workout.durationSec / estimateDurationSec({ type: plan.type, steps });
}

/** Uses the fastest sets of a guided workout, and the average pace of any other. */
function hasMetPace(workout: Workout, plan: PlannedWorkout): boolean {
  const pacedStep = findMainGroup(plan).find(({ paceSecPerKm }) => paceSecPerKm !== null);
  if (!pacedStep?.paceSecPerKm) return true;

  const setPaces = workout.sets
    .filter(isPerformedSet)
    .flatMap(({ durationSec, distanceM }) => computePace(durationSec ?? 0, distanceM) ?? [])
    .sort((first, second) => first - second)
    .slice(0, pacedStep.sets.length);
  const pace =
    setPaces.length > 0 ? mean(setPaces) : computePace(workout.durationSec, workout.distanceM);
  return pace === null || pace <= pacedStep.paceSecPerKm * PACE_TOLERANCE_FACTOR;
}

function evaluateSession(
  workout: Workout,
  plan: PlannedWorkout,
): { outcome: Outcome; finding: string } {
  const completion = computeCompletion(workout, plan);
  if (completion < MIN_MET_COMPLETION) {
    const outcome = classifyMiss(completion);
    const advice = outcome === 'miss' ? 'it’s worth easing off' : 'stay at the same level';
    const percentage = Math.round(completion * 100);
    return {
      outcome,
      finding: `You covered about ${percentage}% of the planned ${plan.type}, so ${advice}.`,
    };
  }
  return hasMetPace(workout, plan)
    ? {
        outcome: 'met',
        finding: `You completed the ${plan.type} as planned, so you’re ready for a little more.`,
      }
    : {
        outcome: 'nearMiss',
        finding: `You completed the ${plan.type} slower than its target pace, so stay at the same level.`,
      };
}

/** Adjusts only the next plan of the same type, so that increases do not compound in a week. */
export function reviewEndurance(
  workout: Workout,
  plan: PlannedWorkout,
  comingPlans: PlannedWorkout[],
  context: ExerciseContext,
): Review {
  if (estimateDurationSec(plan) === 0) return { findings: [], adjustedPlans: comingPlans };

  const { outcome, finding } = evaluateSession(workout, plan);
  const nextPlan = comingPlans.find(({ type }) => type === plan.type);
  const adjustedPlans = comingPlans.map((comingPlan) => {
    if (comingPlan !== nextPlan || outcome === 'nearMiss') return comingPlan;
    const direction = outcome === 'met' ? 'harder' : 'easier';
    return { ...comingPlan, steps: changeDifficulty(comingPlan, direction, context) };
  });
  return { findings: [finding], adjustedPlans };
}
