import { draftCreate } from '../../changes';
import { createExerciseCatalog } from '../../exercises';
import { MAX_NAME_LENGTH } from '../../fields';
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
import { isRestOrNoteRow, readSets } from './setFields';
import { readShorthandSets } from './setShorthand';
import { createWorkoutReader, readNotes } from './workoutFields';
import { addExerciseNotes, addSet, createWorkoutGroup, type WorkoutGroup } from './workoutGroup';
import { deriveTotalsFromSets } from './workoutTotals';

// No real history reaches these. They bound the work when a column is mapped to the wrong field.
const MAX_EXERCISE_COUNT = 2000;
const MAX_SETS_PER_WORKOUT = 1000;
const MAX_SETS_PER_FILE = 1_000_000;

const WORKOUT_KEY_FIELDS = ['date', 'time', 'title'] as const;

const REST_OR_NOTE: RowOutcome = { status: 'ignored', reason: 'Rest timers and notes' };
const EMPTY_SET: RowOutcome = { status: 'ignored', reason: 'Sets with no reps, time or distance' };
const MISSING_EXERCISE: RowOutcome = { status: 'unreadable', cause: 'This row has no exercise.' };

/** Collects a file that has one row per set. Rows with the same start and title are one workout. */
export function createSetCollector(context: CollectorContext): Collector {
  const readWorkout = createWorkoutReader(context);
  const groups = new Map<string, WorkoutGroup>();
  const usages = new Map<string, ExerciseUsage>();
  let setCount = 0;
  // The rows of a workout are usually consecutive, which saves most lookups.
  let lastGroup: WorkoutGroup | undefined;

  function findOrCreateGroup(row: RowReader): WorkoutGroup | undefined {
    if (lastGroup && row.hasSameCells(lastGroup.firstRow, WORKOUT_KEY_FIELDS)) return lastGroup;
    const key = `${row.getCell('date')}\n${row.getCell('time')}\n${row.readLabel('title')}`;
    const newWorkout = groups.has(key) ? null : readWorkout(row);
    if (newWorkout) groups.set(key, createWorkoutGroup(newWorkout, row));
    lastGroup = groups.get(key);
    return lastGroup;
  }

  function findExceededLimit({ workout }: WorkoutGroup, label: string): string | null {
    if (usages.size >= MAX_EXERCISE_COUNT && !usages.has(label)) {
      return `The file names more than ${MAX_EXERCISE_COUNT} different exercises.`;
    }
    if (workout.sets.length >= MAX_SETS_PER_WORKOUT) {
      return `This workout has more than ${MAX_SETS_PER_WORKOUT} sets.`;
    }
    return setCount >= MAX_SETS_PER_FILE ? 'The file has over a million sets.' : null;
  }

  function createUsage(row: RowReader, label: string): ExerciseUsage {
    const usage = { name: row.readText('exercise', MAX_NAME_LENGTH) || 'Exercise', sets: [] };
    usages.set(label, usage);
    return usage;
  }

  function addSetRow(row: RowReader, group: WorkoutGroup, label: string): RowOutcome {
    if (label === '') return MISSING_EXERCISE;
    const cause = findExceededLimit(group, label);
    if (cause !== null) return { status: 'unreadable', cause };
    const sets = context.preset ? readSets(row) : readShorthandSets(row);
    if (sets.length === 0) return EMPTY_SET;

    const usage = usages.get(label) ?? createUsage(row, label);
    for (const set of sets) {
      usage.sets.push(set);
      addSet(group, label, set);
    }
    setCount += sets.length;
    return IMPORTED;
  }

  function addRow(row: RowReader): RowOutcome {
    const group = findOrCreateGroup(row);
    if (!group) return MISSING_DATE;
    const label = row.readLabel('exercise');
    const outcome = isRestOrNoteRow(row) ? REST_OR_NOTE : addSetRow(row, group, label);
    // A row that is not a set can still carry notes.
    group.workout.notes ||= readNotes(row, 'workoutNotes', context);
    addExerciseNotes(group, label, readNotes(row, 'setNotes', context));
    return outcome;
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
