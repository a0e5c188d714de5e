import { importRows, importSets, previewLines } from '@workout-meal-log/test/support/importPreview';
import { describe, expect, test } from 'vitest';

import { listWorkoutCandidates } from '../../records';

const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
const HEVY_HEADER =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';
const FITNOTES_HEADER =
  'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time';
const FITNOTES_IOS_HEADER =
  'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind';

describe('Strong', () => {
  test('groups rows into workouts by start and name', () => {
    const workouts = importRows('workout', [
      STRONG_HEADER,
      '2025-03-01 17:20:00,Push,1h 41m,Bench Press (Barbell),1,80.0,5.0,0,0,,Good day,',
      '2025-03-03 07:00:00,Legs,45s,Squat (Barbell),1,100,5,0,0,,,',
      '2025-03-01 17:20:00,Push,1h 41m,Bench Press (Barbell),2,80.0,4.0,0,0,,,9',
    ]);

    expect(workouts).toMatchObject([
      {
        title: 'Push',
        type: 'strength',
        notes: 'Good day',
        startedAt: '2025-03-01T17:20:00.000Z',
        durationSec: 6060,
        sourceName: 'Strong',
        sets: [
          { exerciseId: 'bench-press', reps: 5, rpe: null },
          { exerciseId: 'bench-press', reps: 4, rpe: 9 },
        ],
      },
      { title: 'Legs', durationSec: 45, sets: [{ exerciseId: 'back-squat' }] },
    ]);
  });

  test.each(['Rest Timer', 'Ruhezeit'])('does not count a %s row as a set', (setOrder) => {
    const sets = importSets([
      STRONG_HEADER,
      '2025-03-01 17:00:00,Push,1h,Dip,1,0,8,0,0,,,',
      `2025-03-01 17:00:00,Push,1h,Dip,${setOrder},0,0.0,0,120,,,`,
    ]);

    expect(sets).toMatchObject([{ reps: 8, durationSec: null }]);
  });

  test.each([
    ['1', 'normal'],
    ['W', 'warmUp'],
    ['F', 'failure'],
    ['D', 'drop'],
  ])('reads the set order %s as the kind %s', (setOrder, kind) => {
    const lines = [STRONG_HEADER, `2025-03-01 17:00:00,Push,1h,Dip,${setOrder},0,8,0,0,,,`];

    expect(importSets(lines)).toMatchObject([{ kind }]);
  });

  test('gives the text of a note row to the first set of its exercise', () => {
    const sets = importSets([
      STRONG_HEADER,
      '2025-03-01 17:00:00,Push,1h,Dip,Note,,,,,Lean forward,,',
      '2025-03-01 17:00:00,Push,1h,Dip,1,0,8,0,0,,,',
      '2025-03-01 17:00:00,Push,1h,Dip,2,0,8,0,0,,,',
    ]);

    expect(sets).toMatchObject([{ notes: 'Lean forward' }, { notes: '' }]);
  });

  test('stores a timed set without reps', () => {
    const sets = importSets([STRONG_HEADER, '2025-03-01 17:00:00,Core,5m,Plank,1,0,0,0,60,,,']);

    expect(sets).toMatchObject([{ reps: null, weightKg: null, durationSec: 60 }]);
  });

  describe('a workout whose timer ran for two days', () => {
    const lines = [STRONG_HEADER, '2025-03-01 17:00:00,Push,48h 40m,Dip,1,0,8,0,0,,,'];

    test('is imported with its sets', () => {
      expect(importRows('workout', lines)).toMatchObject([
        { durationSec: 175_200, sets: [{ reps: 8 }] },
      ]);
    });

    test('sets no longest record', () => {
      const workouts = importRows('workout', lines);

      expect(workouts.map((workout) => listWorkoutCandidates(workout, []))).toEqual([[]]);
    });
  });

  test('makes a workout of running sets a run with their distance and time', () => {
    const lines = [STRONG_HEADER, '2025-03-01 17:00:00,Cardio,2m,Running,1,0,0,5,1500,,,'];

    const workouts = importRows('workout', lines, { answers: { distanceUnit: 'km' } });

    expect(workouts).toMatchObject([{ type: 'run', distanceM: 5000, durationSec: 1500 }]);
  });

  test.each([
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
    "Date,Nom de l'entraînement,Durée,Nom de l’exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes d'entraînement,RPE",
    'Dátum,Edzés,Időtartam,Gyakorlat,Sorrend,Súly,Ismétlés,Távolság,Másodperc,Jegyzet,Edzésjegyzet,RPE',
  ])('reads the translated header %s', (header) => {
    const workouts = importRows('workout', [
      header,
      '2025-03-01 17:00:00,A,1h 5min,Dip,1,0,8,0,0,,,7',
    ]);

    expect(workouts).toMatchObject([
      { sourceName: 'Strong', durationSec: 3900, sets: [{ reps: 8, rpe: 7 }] },
    ]);
  });

  test('reads the Chinese header, which has no duration', () => {
    const workouts = importRows('workout', [
      '日期,锻炼名称,运动名称,设置顺序,重量,次,距离,秒,备注,锻炼备注',
      '2025-03-01 17:00:00,A,Dip,1,0,9,0,0,,',
    ]);

    expect(workouts).toMatchObject([{ sourceName: 'Strong', sets: [{ reps: 9 }] }]);
  });

  test('converts each row of an Android export with its own units', () => {
    const workouts = importRows('workout', [
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;Distance;Distance Unit;Seconds;Workout Duration',
      '2025-03-01 17:00:00;A;Squat;1;100;lbs;5;;;0;1h 5m',
      '2025-03-01 17:00:00;A;Squat;2;100;kg;5;;;0;1h 5m',
      '2025-03-01 17:00:00;A;Running;1;;;;1;mi.;600;1h 5m',
    ]);

    expect(workouts).toMatchObject([
      {
        durationSec: 3900,
        sets: [{ weightKg: 45.359237 }, { weightKg: 100 }, { distanceM: 1609.344 }],
      },
    ]);
  });

  test('takes the unit from a column that is named after it', () => {
    const sets = importSets([
      'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds,Notes',
      '2025-03-01 17:00:00,A,Squat,0,100.0,5,0.0,0,',
    ]);

    expect(sets).toMatchObject([{ weightKg: 45.359237 }]);
  });
});

describe('Hevy', () => {
  test('takes the duration from the start and end times', () => {
    const workouts = importRows('workout', [
      HEVY_HEADER,
      'Legs,"Feb 9, 2026, 11:30 PM","Feb 10, 2026, 12:15 AM",,Squat,,,0,dropset,60,8,,,',
    ]);

    expect(workouts).toMatchObject([
      { sourceName: 'Hevy', date: '2026-02-09', durationSec: 2700, sets: [{ kind: 'drop' }] },
    ]);
  });

  test('reads pounds beside kilometres', () => {
    const sets = importSets([
      HEVY_HEADER.replace('weight_kg', 'weight_lbs'),
      'A,"9 Feb 2026, 16:30","9 Feb 2026, 17:00",,Farmers Walk,,,0,normal,100,,0.05,,',
    ]);

    expect(sets).toMatchObject([{ weightKg: 45.359237, distanceM: 50 }]);
  });

  test('keeps a repeated note once, with its line break', () => {
    const row = 'A,"9 Feb 2026, 16:30","9 Feb 2026, 17:00",,Dip,,Slow\\nDeep,0,normal,,8,,,';

    const sets = importSets([HEVY_HEADER, row, row]);

    expect(sets).toMatchObject([{ notes: 'Slow\nDeep' }, { notes: '' }]);
  });
});

describe('FitNotes', () => {
  test('makes one workout of each date', () => {
    const workouts = importRows('workout', [
      'Date,Exercise,Category,Weight (lbs),Reps,Distance,Distance Unit,Time',
      '2025-06-21,Barbell Squat,Legs,100.0,5,,,',
      '2025-06-21,Cycling,Cardio,,,12.0,km,0:32:32',
    ]);

    expect(workouts).toMatchObject([
      {
        sourceName: 'FitNotes',
        sets: [{ weightKg: 45.359237 }, { distanceM: 12_000, durationSec: 1952 }],
      },
    ]);
  });

  test.each([FITNOTES_HEADER, `${FITNOTES_HEADER},`])(
    'rejoins an exercise name with an unquoted comma under %s',
    (header) => {
      const preview = previewLines([header, '2025-09-02,Press (Wide, Paused),Chest,5.0,kgs,10,,,']);

      expect(preview).toMatchObject({
        unmatchedExercises: [{ exercise: { name: 'Press (Wide, Paused)' } }],
        drafts: [{ after: { sets: [{ weightKg: 5, reps: 10 }] } }],
      });
    },
  );

  test('reads the pounds column of a row without kilograms', () => {
    const lines = [FITNOTES_IOS_HEADER, '2026-02-10,Squat,Legs,,100,5,,,,,wr'];

    expect(importSets(lines)).toMatchObject([{ weightKg: 45.359237 }]);
  });

  test('rejoins a note that is not in the last column', () => {
    const lines = [FITNOTES_IOS_HEADER, '2026-02-10,Dip,Chest,,,9,,,,Rings, low,r'];

    expect(importSets(lines)).toMatchObject([{ reps: 9, notes: 'Rings, low' }]);
  });

  test('is not assumed for a spreadsheet with a category and a number of sets', () => {
    const lines = ['Date,Exercise,Category,Sets,Reps,Weight', '2026-02-10,Squat,Legs,3,5,90'];

    expect(importSets(lines)).toHaveLength(3);
  });

  test('rejoins a comment with an unquoted comma', () => {
    const lines = [`${FITNOTES_HEADER},Comment`, '2025-09-02,Dip,Chest,0.0,kgs,10,,,,Slow, deep'];

    expect(importSets(lines)).toMatchObject([{ reps: 10, notes: 'Slow, deep' }]);
  });
});

describe('Fitbod', () => {
  const header =
    'Date,Exercise,Reps,Weight(kg),Duration(s),Distance(m),Incline,Resistance,isWarmup,Note,multiplier';
  const lines = [
    header,
    '2026-02-10 21:30:00 +0000,Dumbbell Curl, 5,7.5,0.0,0.0,0.0,0.0,true,, 2.0',
  ];

  test.each([
    ['note', 'Deadlift', 'belt, straps'],
    ['exercise name', 'Bench Row, 30 degrees', 'slow'],
  ])('keeps a set with an unquoted comma in its %s', (_, name, notes) => {
    const line = `2026-02-10 21:30:00 +0000,${name}, 5,60.0,0.0,0.0,0.0,0.0,false,${notes}, 1.0`;

    expect(importSets([header, line])).toMatchObject([{ reps: 5, weightKg: 60, notes }]);
  });

  test('recognizes the Android export', () => {
    const workouts = importRows('workout', [
      'date,exercise_name,Reps,weight_kg,duration_seconds,distance_meters,Incline,Resistance,isWarmup',
      '2026-02-10,Plank,0,0,45,0,0,0,false',
    ]);

    expect(workouts).toMatchObject([{ sourceName: 'Fitbod', sets: [{ durationSec: 45 }] }]);
  });

  test('stores the weight of one dumbbell', () => {
    expect(importSets(lines)).toMatchObject([{ kind: 'warmUp', weightKg: 7.5, reps: 5 }]);
  });

  test('dates a UTC time in the zone of the user', () => {
    const workouts = importRows('workout', lines, { timeZone: 'Asia/Tokyo' });

    expect(workouts).toMatchObject([
      { sourceName: 'Fitbod', date: '2026-02-11', startedAt: '2026-02-10T21:30:00.000Z' },
    ]);
  });
});
