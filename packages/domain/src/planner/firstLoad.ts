import { type Exercise, resolveExercise } from '../exercises';
import { convertLoad, getStartingLoadKg, roundLoadDown } from './loads';
import { findLastTopSet, type TrainingHistory } from './trainingHistory';

// An unfamiliar movement starts below what the user's strength suggests.
const CAUTION_FACTOR = 0.8;

interface LiftFamily {
  /** The lifts that can be scaled from, best first. Machines differ too much to be among them. */
  referenceIds: string[];
  /** Rules of thumb for the load relative to the first reference. A dumbbell's is for one hand. */
  ratios: Record<string, number>;
}

const UPPER_BODY_LIFTS: LiftFamily = {
  referenceIds: [
    'bench-press',
    'incline-bench-press',
    'dumbbell-bench-press',
    'barbell-row',
    'overhead-press',
    'dumbbell-shoulder-press',
  ],
  ratios: {
    'bench-press': 1,
    'incline-bench-press': 0.8,
    'close-grip-bench-press': 0.8,
    'barbell-row': 0.8,
    'lat-pulldown': 0.7,
    'seated-cable-row': 0.7,
    'machine-chest-press': 0.7,
    'machine-row': 0.7,
    'overhead-press': 0.6,
    'machine-shoulder-press': 0.45,
    'barbell-curl': 0.4,
    'triceps-pushdown': 0.35,
    'cable-curl': 0.3,
    'face-pull': 0.3,
    'dumbbell-bench-press': 0.38,
    'dumbbell-row': 0.38,
    'incline-dumbbell-press': 0.32,
    'dumbbell-pullover': 0.25,
    'dumbbell-shoulder-press': 0.25,
    'kettlebell-high-pull': 0.25,
    'kettlebell-press': 0.22,
    'overhead-triceps-extension': 0.2,
    'dumbbell-curl': 0.17,
    'hammer-curl': 0.17,
    'dumbbell-fly': 0.17,
    'lateral-raise': 0.12,
    'reverse-fly': 0.12,
  },
};

const LOWER_BODY_LIFTS: LiftFamily = {
  referenceIds: ['back-squat', 'front-squat', 'deadlift', 'romanian-deadlift'],
  ratios: {
    'back-squat': 1,
    'leg-press': 1.3,
    deadlift: 1.2,
    'hip-thrust': 1,
    'front-squat': 0.8,
    'romanian-deadlift': 0.85,
    'barbell-lunge': 0.45,
    'leg-extension': 0.45,
    'seated-leg-curl': 0.4,
    'seated-calf-raise': 0.4,
    'lying-leg-curl': 0.35,
    'kettlebell-deadlift': 0.35,
    'goblet-squat': 0.3,
    'dumbbell-romanian-deadlift': 0.3,
    'kettlebell-swing': 0.25,
    'dumbbell-calf-raise': 0.2,
    'dumbbell-lunge': 0.17,
    'bulgarian-split-squat': 0.17,
  },
};

function scaleRelatedLift(exerciseId: string, reps: number, history: TrainingHistory): number {
  for (const { referenceIds, ratios } of [UPPER_BODY_LIFTS, LOWER_BODY_LIFTS]) {
    const ratio = ratios[exerciseId];
    if (!ratio) continue;

    for (const referenceId of referenceIds) {
      const topSet = findLastTopSet(history, referenceId);
      const referenceRatio = ratios[referenceId];
      if (!topSet?.weightKg || !topSet.reps || !referenceRatio) continue;

      const { equipment } = resolveExercise(referenceId, null);
      const lift = { weightKg: topSet.weightKg, reps: topSet.reps };
      return (convertLoad(lift, reps, equipment, history.units) * ratio) / referenceRatio;
    }
  }
  return 0;
}

/** A cautious load for an `exercise` without history: from a related lift, or the lightest one. */
export function estimateFirstLoadKg(
  { id, equipment }: Exercise,
  reps: number,
  history: TrainingHistory,
): number {
  const scaledKg = scaleRelatedLift(id, reps, history) * CAUTION_FACTOR;
  return Math.max(
    roundLoadDown(scaledKg, equipment, history.units),
    getStartingLoadKg(equipment, history.units),
  );
}
