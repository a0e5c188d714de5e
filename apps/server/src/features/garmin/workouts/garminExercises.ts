import type { GarminStep } from '../../../services/GarminWorkout';

type GarminExercise = Pick<GarminStep, 'exerciseCategory' | 'exerciseName'>;

/** Garmin rejects a workout with a pair that it does not know, so this lists only known ones. */
const PAIRS_BY_EXERCISE_ID = new Map<string, [category: string, name: string]>([
  ['air-squat', ['SQUAT', 'SQUAT']],
  ['back-squat', ['SQUAT', 'BARBELL_BACK_SQUAT']],
  ['barbell-curl', ['CURL', 'BARBELL_BICEPS_CURL']],
  ['barbell-row', ['ROW', 'BARBELL_ROW']],
  ['bench-press', ['BENCH_PRESS', 'BARBELL_BENCH_PRESS']],
  ['deadlift', ['DEADLIFT', 'BARBELL_DEADLIFT']],
  ['dumbbell-bench-press', ['BENCH_PRESS', 'DUMBBELL_BENCH_PRESS']],
  ['dumbbell-curl', ['CURL', 'DUMBBELL_BICEPS_CURL']],
  ['dumbbell-row', ['ROW', 'DUMBBELL_ROW']],
  ['dumbbell-shoulder-press', ['SHOULDER_PRESS', 'DUMBBELL_SHOULDER_PRESS']],
  ['front-squat', ['SQUAT', 'BARBELL_FRONT_SQUAT']],
  ['goblet-squat', ['SQUAT', 'GOBLET_SQUAT']],
  ['lunge', ['LUNGE', 'LUNGE']],
  ['overhead-press', ['SHOULDER_PRESS', 'BARBELL_SHOULDER_PRESS']],
  ['plank', ['PLANK', 'PLANK']],
  ['pull-up', ['PULL_UP', 'PULL_UP']],
  ['push-up', ['PUSH_UP', 'PUSH_UP']],
  ['romanian-deadlift', ['DEADLIFT', 'ROMANIAN_DEADLIFT']],
  ['seated-cable-row', ['ROW', 'SEATED_CABLE_ROW']],
  ['side-plank', ['PLANK', 'SIDE_PLANK']],
]);

/** Returns no fields for any other exercise, which only the step's description names. */
export function getGarminExercise(exerciseId: string): GarminExercise {
  const pair = PAIRS_BY_EXERCISE_ID.get(exerciseId);
  return pair ? { exerciseCategory: pair[0], exerciseName: pair[1] } : {};
}
