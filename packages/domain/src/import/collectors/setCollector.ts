import { draftCreate } from '../../changes';
import { MAX_NAME_LENGTH } from '../../fields';
import { createExerciseCatalog } from '../../exercises';
import type { SetLog, Workout } from '../../workouts';
import type { RowReader } from '../cells/RowReader';
import type { ExerciseUsage } from '../exercises/createCustomExercise';
import { resolveExercises } from '../exercises/resolveExercises';
import { type ImportTask, mapInSlices } from '../task';
import {
  type CollectedEntries,
  type Collector,
  type CollectorContext,
  IMPORTED,
  MISSING_DATE,
  type RowOutcome,
} from './collector';
import { isRestOrNoteRow, readSet } from './setFields';
import { createWorkoutReader, readNotes } from './workoutFields';
import { deriveTotalsFromSets } from './workoutTotals';

/** More distinct names than this mean that the wrong column is mapped to the exercise. */
const MAX_EXERCISE_COUNT = 2000;

const REST_OR_NOTE: RowOutcome = { status: 'ignored', reason: 'Rest timers and notes' };
const EMPTY_SET: RowOutcome = { status: 'ignored', reason: 'Sets with no reps, time or distance' };
const MISSING_EXERCISE: RowOutcome = { status: 'unreadable', cause: 'This row has no exercise.' };
const TOO_MANY_EXERCISES: RowOutcome = {
  status: 'unreadable',
  cause: `The file names more than ${MAX_EXERCISE_COUNT} different exercises.`,
};

interface WorkoutGroup {
  workout: Workout;
  lastNotesByExercise: Map<ExerciseUsage, string>;
}

/** An export repeats the note of an exercise on each of its sets; only the first set keeps it. */
function addSet(group: WorkoutGroup, usage: ExerciseUsage, set: SetLog, notes: string): void {
  if (group.lastNotesByExercise.get(usage) !== notes) set.notes = notes;
  group.lastNotesByExercise.set(usage, notes);
  group.workout.sets.push(set);
  usage.sets.push(set);
}

/** Collects a file that has one row per set. Rows with the same start and title are one workout. */
export function createSetCollector(context: CollectorContext): Collector {
  const readWorkout = createWorkoutReader(context);
  const groups = new Map<string, WorkoutGroup>();
  const usages = new Map<string, ExerciseUsage>();

  function findOrCreateGroup(row: RowReader): WorkoutGroup | null {
    const key = `${row.getCell('date')}\n${row.getCell('time')}\n${row.readLabel('title')}`;
    const existingGroup = groups.get(key);
    if (existingGroup) return existingGroup;
    const workout = readWorkout(row);
    if (!workout) return null;
    const group: WorkoutGroup = { workout, lastNotesByExercise: new Map() };
    groups.set(key, group);
    return group;
  }

  function createUsage(row: RowReader, label: string): ExerciseUsage {
    const name = row.readText('exercise', MAX_NAME_LENGTH) || 'Exercise';
    const usage: ExerciseUsage = { name, sets: [] };
    usages.set(label, usage);
    return usage;
  }

  function addRow(row: RowReader): RowOutcome {
    // The group comes first, because the workout's notes may be on a row that is not a set.
    const group = findOrCreateGroup(row);
    if (!group) return MISSING_DATE;
    group.workout.notes ||= readNotes(row, 'workoutNotes', context);
    if (isRestOrNoteRow(row)) return REST_OR_NOTE;

    const label = row.readLabel('exercise');
    if (label === '') return MISSING_EXERCISE;
    const usage = usages.get(label);
    if (!usage && usages.size >= MAX_EXERCISE_COUNT) return TOO_MANY_EXERCISES;
    const set = readSet(row);
    if (!set) return EMPTY_SET;
    addSet(group, usage ?? createUsage(row, label), set, readNotes(row, 'setNotes', context));
    return IMPORTED;
  }

  function* finishEntries(): ImportTask<CollectedEntries> {
    const { customExercises } = context;
    const unmatchedExercises = yield* resolveExercises([...usages.values()], customExercises);
    const newExercises = unmatchedExercises.map(({ exercise }) => exercise);
    const catalog = createExerciseCatalog([...customExercises, ...newExercises]);
    const groupsWithSets = [...groups.values()].filter(({ workout }) => workout.sets.length > 0);
    const drafts = yield* mapInSlices(groupsWithSets, ({ workout }) =>
      draftCreate('workout', deriveTotalsFromSets(workout, catalog)),
    );
    return { drafts, unmatchedExercises };
  }

  return { addRow, finishEntries };
}
