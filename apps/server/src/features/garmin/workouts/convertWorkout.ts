import {
  countRounds,
  groupLinkedSteps,
  type PlannedWorkout,
  type Step,
} from '@workout-meal-log/domain/plans';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { dropRightWhile, isEqual, range } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

import type {
  GarminRepeat,
  GarminSport,
  GarminStep,
  GarminWorkout,
} from '../../../services/GarminWorkout';
import { type ConversionContext, convertSet, OPEN_STEP, type UnnumberedStep } from './convertSet';

const PROVIDER_NAME = 'Workout Meal Log';
const MAX_DESCRIPTION_LENGTH = 1024;

const SPORT_BY_TYPE: Record<WorkoutType, GarminSport> = {
  strength: 'STRENGTH_TRAINING',
  hold: 'STRENGTH_TRAINING',
  run: 'RUNNING',
  ride: 'CYCLING',
  yoga: 'YOGA',
  other: 'GENERIC',
};

/** Consecutive rounds with the same steps. Garmin accepts 100 steps, so they are sent once. */
interface Block {
  steps: UnnumberedStep[];
  roundCount: number;
}

function convertGroup(group: Step[], context: ConversionContext): Block[] {
  const blocks: Block[] = [];
  for (const roundIndex of range(countRounds(group))) {
    const steps = group.flatMap((step) => {
      const set = step.sets[roundIndex];
      return set ? convertSet(step, set, context) : [];
    });
    const lastBlock = blocks.at(-1);
    if (lastBlock && isEqual(lastBlock.steps, steps)) lastBlock.roundCount += 1;
    else if (steps.length > 0) blocks.push({ steps, roundCount: 1 });
  }
  return blocks;
}

function isRest({ intensity }: UnnumberedStep): boolean {
  return intensity === 'REST';
}

function numberSteps(steps: UnnumberedStep[], firstOrder: number): GarminStep[] {
  return steps.map((step, index) => ({ ...step, stepOrder: firstOrder + index }));
}

/** As in the player, the workout ends without the rest after its last set. */
function convertBlocks(blocks: Block[]): (GarminStep | GarminRepeat)[] {
  const garminSteps: (GarminStep | GarminRepeat)[] = [];
  let stepOrder = 1;
  for (const [index, { steps, roundCount }] of blocks.entries()) {
    const isLast = index === blocks.length - 1;
    if (roundCount === 1) {
      garminSteps.push(...numberSteps(isLast ? dropRightWhile(steps, isRest) : steps, stepOrder));
      stepOrder += steps.length;
    } else {
      garminSteps.push({
        type: 'WorkoutRepeatStep',
        stepOrder,
        repeatType: 'REPEAT_UNTIL_STEPS_CMPLT',
        repeatValue: roundCount,
        skipLastRestStep: isLast,
        steps: numberSteps(steps, stepOrder + 1),
      });
      stepOrder += steps.length + 1;
    }
  }
  return garminSteps;
}

/** A plan without steps becomes one open step, because Garmin needs at least one. */
export function convertWorkout(
  plan: PlannedWorkout,
  userContext: Omit<ConversionContext, 'sport'>,
): GarminWorkout {
  const sport = SPORT_BY_TYPE[plan.type];
  const context = { ...userContext, sport };
  const blocks = groupLinkedSteps(plan.steps).flatMap((group) => convertGroup(group, context));
  const plannedSteps = convertBlocks(blocks);
  const steps = plannedSteps.length > 0 ? plannedSteps : numberSteps([OPEN_STEP], 1);
  return {
    workoutName: plan.title,
    description: truncate(plan.notes, { length: MAX_DESCRIPTION_LENGTH }),
    sport,
    workoutProvider: PROVIDER_NAME,
    workoutSourceId: PROVIDER_NAME,
    isSessionTransitionEnabled: false,
    segments: [{ segmentOrder: 1, sport, steps }],
  };
}
