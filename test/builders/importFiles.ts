import { addDays, type LocalDate } from '@workout-meal-log/domain/dates';
import type { PickedFile } from '@workout-meal-log/mobile/src/services/ImportServices';
import { noop, range } from 'es-toolkit';

const HEVY_HEADER =
  '"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","weight_kg","reps","distance_km","duration_seconds","rpe"';

const SETS_PER_EXERCISE = 4;
const LAST_WORKOUT_DATE = '2026-06-09';

const UPPER_BODY = {
  title: 'Upper body',
  exerciseNames: [
    'Bench Press (Barbell)',
    'Overhead Press (Barbell)',
    'Bent Over Row (Barbell)',
    'Triceps Pushdown',
    'Bicep Curl (Barbell)',
  ],
};
const LOWER_BODY = {
  title: 'Lower body',
  exerciseNames: [
    'Squat (Barbell)',
    'Romanian Deadlift (Barbell)',
    'Leg Press (Machine)',
    'Lying Leg Curl (Machine)',
    'Seated Calf Raise',
  ],
};

interface HevyWorkout {
  date: LocalDate;
  title?: string;
  exerciseNames?: string[];
  weightKg?: number;
}

function formatHevyRows(workout: HevyWorkout): string[] {
  const { date, title, exerciseNames, weightKg } = { ...UPPER_BODY, weightKg: 80, ...workout };
  // "Tue, 09 Jun 2026 00:00:00 GMT" holds the date as Hevy writes it.
  const day = new Date(date).toUTCString().split(' ').slice(1, 4).join(' ');
  const workoutCells = `"${title}","${day}, 18:00","${day}, 18:55",""`;
  return exerciseNames.flatMap((name) =>
    range(SETS_PER_EXERCISE).map(
      (setIndex) =>
        `${workoutCells},"${name}",,"",${setIndex},"normal",${weightKg},${9 - setIndex},,,`,
    ),
  );
}

export function buildHevyCsv(workouts: HevyWorkout[]): string {
  return [HEVY_HEADER, ...workouts.flatMap(formatHevyRows)].join('\n');
}

/** One workout of 20 sets on each day up to `lastDate`, newest first as Hevy exports them. */
export function buildHevyHistory(
  workoutCount: number,
  lastDate = LAST_WORKOUT_DATE,
): HevyWorkout[] {
  return range(workoutCount).map((index) => ({
    ...(index % 2 === 0 ? UPPER_BODY : LOWER_BODY),
    date: addDays(lastDate, -index),
    weightKg: 30 + (index % 37) * 2.5,
  }));
}

export function buildPickedFile(text: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    name: 'workouts.csv',
    sizeBytes: text.length,
    readText: async () => text,
    release: noop,
    ...overrides,
  };
}
