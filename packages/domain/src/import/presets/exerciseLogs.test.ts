import { importRows, importSets, previewLines } from '@workout-meal-log/test/support/importPreview';
import { describe, expect, test } from 'vitest';

describe('MyFitnessPal', () => {
  const header =
    'Date,Exercise,Type,Exercise Calories,Exercise Minutes,Sets,Reps Per Set,Kilograms,Steps,Note';

  test('makes a workout of each cardio row', () => {
    const workouts = importRows('workout', [
      header,
      '2026-02-10,Running,Cardio,310.0,28,,,,,',
      '2026-02-10,Yoga,Cardio,0.0,15,,,,,',
    ]);

    expect(workouts).toMatchObject([
      { sourceName: 'MyFitnessPal', title: 'Running', type: 'run', durationSec: 1680, kcal: 310 },
      { title: 'Yoga', type: 'yoga', durationSec: 900, kcal: null },
    ]);
  });

  test('groups the strength rows of a date into one workout', () => {
    const workouts = importRows('workout', [
      header,
      '2026-02-10,Squat,Strength,,,2,5,70.0,,',
      '2026-02-10,Dip,Strength,,,1,9,,,',
    ]);

    expect(workouts).toMatchObject([{ sets: [{ weightKg: 70 }, { weightKg: 70 }, { reps: 9 }] }]);
  });

  test('leaves out a calorie adjustment', () => {
    const preview = previewLines([
      header,
      '2026-02-10,Watch calorie adjustment,Cardio,80.0,1,,,,9000,',
    ]);

    expect(preview).toMatchObject({
      drafts: [],
      ignoredRows: [{ reason: 'Daily calorie adjustments', rowCount: 1 }],
    });
  });
});

describe('Cronometer', () => {
  const header = 'Day,Group,Exercise,Minutes,Calories Burned';

  test('reads negative calories as burned energy', () => {
    const workouts = importRows('workout', [header, '2026-02-10,Lunch,Tennis,50.0,-380.50']);

    expect(workouts).toMatchObject([{ sourceName: 'Cronometer', kcal: 380.5 }]);
  });

  test.each(['Daily Activity (Watch)', 'Active Energy Balance (Phone)'])(
    'leaves out %s',
    (name) => {
      const preview = previewLines([header, `2026-02-10,Uncategorized,${name},20.0,-150.00`]);

      expect(preview).toMatchObject({
        drafts: [],
        ignoredRows: [{ reason: 'Daily calorie adjustments', rowCount: 1 }],
      });
    },
  );
});

describe('MacroFactor', () => {
  const header =
    'Date,Workout Duration,Workout,Exercise,Exercise Base Weight (kg),Set Type,Weight (kg),Reps,RIR,Duration,Distance short (m),Distance long (km)';

  test('reads the durations of the workout and the set in seconds', () => {
    const workouts = importRows('workout', [
      header,
      '2026-02-10,1500,Core,Plank,,Standard Set,,,,40,,',
    ]);

    expect(workouts).toMatchObject([
      { sourceName: 'MacroFactor', durationSec: 1500, sets: [{ durationSec: 40 }] },
    ]);
  });

  test('matches an exercise without its superset suffix', () => {
    const sets = importSets([header, '2026-02-10,1500,Legs,Squat ∈ SS2,,Standard Set,70,5,2,,,']);

    expect(sets).toMatchObject([{ exerciseId: 'back-squat' }]);
  });

  test('reads either distance column', () => {
    const sets = importSets([
      header,
      '2026-02-10,1500,Legs,Sled Push,,Standard Set,,,,,25,',
      '2026-02-10,1500,Legs,Running,,Standard Set,,,,,,2',
    ]);

    expect(sets).toMatchObject([{ distanceM: 25 }, { distanceM: 2000 }]);
  });
});

describe('Lose It', () => {
  const header = 'Date,Name,Icon,Type,Quantity,Units,Calories,Deleted';

  test('makes a workout of each row of the exercise log', () => {
    const lines = [header, '02/10/2026,Yoga,Yoga,Exercise,35,minutes,-90.5,0'];

    expect(importRows('workout', lines)).toMatchObject([
      { sourceName: 'Lose It', date: '2026-02-10', type: 'yoga', durationSec: 2100, kcal: 90.5 },
    ]);
  });

  test('reads three digits after the point as decimals', () => {
    const lines = [header, '02/10/2026,Yoga,Yoga,Exercise,15,minutes,-40.125,0'];

    expect(importRows('workout', lines)).toMatchObject([{ kcal: 40.125 }]);
  });

  test.each([
    ['Deleted entries', '02/10/2026,Yoga,Yoga,Exercise,35,minutes,-90.5,1'],
    ['Daily calorie adjustments', '02/10/2026,Steps Bonus,Steps,Exercise,-1,minutes,-60.0,0'],
  ])('ignores a row with the reason "%s"', (reason, line) => {
    expect(previewLines([header, line])).toMatchObject({
      drafts: [],
      ignoredRows: [{ reason, rowCount: 1 }],
    });
  });
});
