import { minBy, range } from 'es-toolkit';

import { SECONDS_PER_MINUTE } from '../dates';
import { type Equipment, type Exercise, resolveExercise } from '../exercises';
import {
  COOL_DOWN_NOTE,
  createHoldStep,
  createSets,
  createStep,
  estimateDurationSec,
  type Step,
  WARM_UP_NOTE,
  type WorkoutTemplate,
} from '../plans';
import { type Movement, STRENGTH_PROGRAMS } from './movements';
import { type Session, STRENGTH_FOCUSES } from './planRequest';
import { addWarmUpSet, createExerciseStep } from './strengthSteps';
import { findLastTopSet, type TrainingHistory } from './trainingHistory';

const DEFAULT_EXERCISE_COUNT = 5;
const DEFAULT_SET_COUNT = 3;
const SET_COUNTS = [2, 3, 4, 5];
// Each set more or fewer than the default must bring the duration this much closer to its target.
const SET_COUNT_PENALTY_SEC = 240;
// These need a fixed bar, which only a barbell's rack implies.
const FIXED_BAR_EXERCISE_IDS = [
  'pull-up',
  'chin-up',
  'inverted-row',
  'dip',
  'hanging-leg-raise',
  'hanging-knee-raise',
];

const WARM_UP_STEP = createStep({
  kind: 'reps',
  exerciseId: 'jumping-jack',
  sets: createSets(1, { kind: 'warmUp', reps: 30 }),
  notes: WARM_UP_NOTE,
});
const COOL_DOWN_STEP = createHoldStep('childs-pose', { durationSec: 60, notes: COOL_DOWN_NOTE });

interface Selection {
  movement: Movement;
  exercise: Exercise;
}

/** An empty `equipment` stands for a full gym. */
function isAvailable(exercise: Exercise, equipment: Equipment[]): boolean {
  if (equipment.length === 0) return true;
  if (FIXED_BAR_EXERCISE_IDS.includes(exercise.id)) return equipment.includes('barbell');
  return exercise.equipment === 'bodyweight' || equipment.includes(exercise.equipment);
}

/** Prefers exercises that the user has done, and repeats none. */
function selectExercises(
  movements: Movement[],
  equipment: Equipment[],
  history: TrainingHistory,
): Selection[] {
  const selections: Selection[] = [];
  for (const movement of movements) {
    const candidates = movement.exerciseIds
      .filter((id) => selections.every(({ exercise }) => exercise.id !== id))
      .map((id) => resolveExercise(id, null))
      .filter((candidate) => isAvailable(candidate, equipment));
    const exercise = candidates.find(({ id }) => findLastTopSet(history, id)) ?? candidates[0];
    if (exercise) selections.push({ movement, exercise });
  }
  return selections;
}

function createWorkSteps(
  selections: Selection[],
  setCount: number,
  history: TrainingHistory,
): Step[] {
  return selections.map(({ movement, exercise }, index) => {
    const step = createExerciseStep(exercise, { ...movement, setCount }, history);
    return index === 0 ? addWarmUpSet(step, exercise, history) : step;
  });
}

function addPhases(workSteps: Step[]): Step[] {
  return [WARM_UP_STEP, ...workSteps, COOL_DOWN_STEP];
}

function fitSteps(selections: Selection[], durationMin: number, history: TrainingHistory): Step[] {
  const candidates = SET_COUNTS.flatMap((setCount) => {
    const workSteps = createWorkSteps(selections, setCount, history);
    const penaltySec = Math.abs(setCount - DEFAULT_SET_COUNT) * SET_COUNT_PENALTY_SEC;
    return range(1, workSteps.length + 1).map((exerciseCount) => {
      const steps = addPhases(workSteps.slice(0, exerciseCount));
      const durationSec = estimateDurationSec({ type: 'strength', steps });
      return { steps, cost: Math.abs(durationSec - durationMin * SECONDS_PER_MINUTE) + penaltySec };
    });
  });
  return minBy(candidates, ({ cost }) => cost)?.steps ?? [];
}

export function createStrengthWorkout(
  { focus, durationMin }: Session,
  equipment: Equipment[],
  history: TrainingHistory,
): WorkoutTemplate {
  const { title, movements } =
    STRENGTH_PROGRAMS[STRENGTH_FOCUSES.find((name) => name === focus) ?? 'fullBody'];
  const selections = selectExercises(movements, equipment, history);
  const steps =
    durationMin === null
      ? addPhases(
          createWorkSteps(selections.slice(0, DEFAULT_EXERCISE_COUNT), DEFAULT_SET_COUNT, history),
        )
      : fitSteps(selections, durationMin, history);
  const notes = 'End each set with about two reps to spare, and change the weight if you need to.';
  return { title, type: 'strength', notes, steps };
}
