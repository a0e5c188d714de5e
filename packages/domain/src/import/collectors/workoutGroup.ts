import type { SetLog, Workout } from '../../workouts';
import type { RowReader } from '../cells/RowReader';

/** A workout whose rows are being read. The maps are keyed by the label of an exercise. */
export interface WorkoutGroup {
  workout: Workout;
  firstRow: RowReader;
  lastSets: Map<string, SetLog>;
  lastNotes: Map<string, string>;
}

export function createWorkoutGroup(workout: Workout, firstRow: RowReader): WorkoutGroup {
  return { workout, firstRow, lastSets: new Map(), lastNotes: new Map() };
}

/** The first set of an exercise takes the notes that preceded it. */
export function addSet(group: WorkoutGroup, exerciseLabel: string, set: SetLog): void {
  if (!group.lastSets.has(exerciseLabel)) set.notes = group.lastNotes.get(exerciseLabel) ?? '';
  group.lastSets.set(exerciseLabel, set);
  group.workout.sets.push(set);
}

/** An export may repeat the notes of an exercise on each of its sets; only the first keeps them. */
export function addExerciseNotes(group: WorkoutGroup, exerciseLabel: string, notes: string): void {
  if (notes === '' || notes === group.lastNotes.get(exerciseLabel)) return;
  group.lastNotes.set(exerciseLabel, notes);
  const lastSet = group.lastSets.get(exerciseLabel);
  if (lastSet) lastSet.notes ||= notes;
}
