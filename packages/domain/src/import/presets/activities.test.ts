import { importRows, previewLines } from '@workout-meal-log/test/support/importPreview';
import { describe, expect, test } from 'vitest';

const GARMIN_HEADER = 'Activity Type,Date,Favorite,Title,Distance,Calories,Time';
const STRAVA_HEADER =
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Elapsed Time,Moving Time,Distance';
const IN_KILOMETRES = { answers: { distanceUnit: 'km' } } as const;

describe('Garmin Connect', () => {
  test('reads a thousands comma beside a decimal point', () => {
    const lines = [
      GARMIN_HEADER,
      'Running,2026-02-10 08:00:00,false,Long,"16.20","1,240",01:30:00.4',
    ];

    expect(importRows('workout', lines, IN_KILOMETRES)).toMatchObject([
      { sourceName: 'Garmin Connect', distanceM: 16_200, kcal: 1240, durationSec: 5400 },
    ]);
  });

  test('reads a thousands point beside a decimal comma', () => {
    const lines = [
      GARMIN_HEADER,
      'Laufen,2026-02-10 08:00:00,false,Lang,"16,20",1.240,"01:30:00,4"',
    ];

    expect(importRows('workout', lines, IN_KILOMETRES)).toMatchObject([
      { distanceM: 16_200, kcal: 1240, durationSec: 5400 },
    ]);
  });

  test('reads a swim in metres among runs in kilometres', () => {
    const lines = [
      GARMIN_HEADER,
      'Pool Swim,2026-04-23 08:00:00,false,Swim,"1,650",400,00:40:00',
      'Running,2026-04-24 08:00:00,false,Ultra,100.00,7000,12:00:00',
    ];

    expect(importRows('workout', lines, IN_KILOMETRES)).toMatchObject([
      { distanceM: 1650 },
      { distanceM: 100_000 },
    ]);
  });

  test.each([
    ['Pool Swim', 914.4],
    ['Open Water Swimming', 914.4],
    ['Track Running', 1000],
    ['Indoor Rowing', 1000],
  ])('reads 1,000 under %s as %d m when distances are in miles', (type, distanceM) => {
    const lines = [GARMIN_HEADER, `${type},2026-02-10 08:00:00,false,A,"1,000",200,00:20:00`];

    const workouts = importRows('workout', lines, { answers: { distanceUnit: 'mi' } });

    expect(workouts).toMatchObject([{ distanceM }]);
  });

  test.each([
    ['a ride without a duration', 'Cycling,2026-02-10 08:00:00,false,A,80.00,--,00:00:00', 80_000],
    [
      'a walk with a faulty track',
      'Walking,2026-02-10 08:00:00,false,A,210.25,90,00:30:00',
      210_250,
    ],
  ])('does not read %s in metres', (_, line, distanceM) => {
    expect(importRows('workout', [GARMIN_HEADER, line], IN_KILOMETRES)).toMatchObject([
      { distanceM },
    ]);
  });

  test.each(['"1,300"', '1.300'])('reads %s as metres in a file with only swims', (distance) => {
    const lines = [GARMIN_HEADER, `Pool Swim,2026-02-10 08:00:00,false,A,${distance},400,00:40:00`];

    expect(previewLines(lines)).toMatchObject({
      questions: [],
      drafts: [{ after: { distanceM: 1300 } }],
    });
  });

  test('reads durations without seconds as hours and minutes', () => {
    const workouts = importRows('workout', [
      GARMIN_HEADER,
      'Yoga,2026-02-10 08:00:00,false,A,0.00,200,1:10',
      'Yoga,2026-02-11 08:00:00,false,B,0.00,100,0:25',
    ]);

    expect(workouts).toMatchObject([{ durationSec: 4200 }, { durationSec: 1500 }]);
  });

  test('reads --:--:-- as no duration', () => {
    const lines = [GARMIN_HEADER, 'Yoga,2026-02-10 08:00:00,false,A,0.00,90,--:--:--'];

    expect(previewLines(lines)).toMatchObject({
      problems: [],
      drafts: [{ after: { durationSec: 0 } }],
    });
  });

  test('recognizes the older export that has a Start column', () => {
    const workouts = importRows('workout', [
      'Activity Name,Activity Type,Course,Start,Time,Distance,Calories',
      'Laps,Lap Swimming,--,"Tue, May 7, 2013 7:00 AM",30:00,900,250',
    ]);

    expect(workouts).toMatchObject([
      { sourceName: 'Garmin Connect', title: 'Laps', distanceM: 900 },
    ]);
  });

  test('recognizes an unknown language by the values in its columns', () => {
    const lines = [
      'Laji,Päivä,Suosikki,Otsikko,Matka,Kalorit,Aika',
      'Juoksu,2026-04-23 08:00:00,false,Aamu,5.00,300,00:30:00',
    ];

    expect(importRows('workout', lines, IN_KILOMETRES)).toMatchObject([
      { sourceName: 'Garmin Connect', type: 'run', title: 'Aamu', distanceM: 5000, kcal: 300 },
    ]);
  });

  test.each([
    ['Treadmill Running', 'run'],
    ['Löpband', 'run'],
    ['Course à pied', 'run'],
    ['Landsvägscykling', 'ride'],
    ['Radfahrt', 'ride'],
    ['Bici da corsa', 'ride'],
    ['Krafttraining', 'strength'],
    ['Yoga', 'yoga'],
    ['Skilanglauf', 'other'],
    ['E-Bike Ride', 'other'],
    ['Rower', 'other'],
    ['Tennis', 'other'],
  ])('classifies %s as %s', (activityType, type) => {
    const lines = [GARMIN_HEADER, `${activityType},2026-04-23 08:00:00,false,A,0.00,--,00:30:00`];

    expect(importRows('workout', lines)).toMatchObject([{ type }]);
  });
});

describe('Strava', () => {
  const run =
    '10000000001,"Jun 10, 2026, 5:30:00 AM",Morning Run,Run,"Hot\nand dry",3100,8.50,3100.0,3000.0,8502.5';

  test('reads a time without an offset as UTC', () => {
    const workouts = importRows('workout', [STRAVA_HEADER, run], {
      timeZone: 'America/Los_Angeles',
    });

    expect(workouts).toMatchObject([{ date: '2026-06-09', startedAt: '2026-06-10T05:30:00.000Z' }]);
  });

  test.each([
    STRAVA_HEADER,
    `${STRAVA_HEADER}.1`,
    'Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Aktivitätsbeschreibung,Verstrichene Zeit,Distanz,Verstrichene Zeit,Bewegungszeit,Distanz',
    'ID da atividade,Data da atividade,Nome da atividade,Tipo de atividade,Descrição,Tempo decorrido,Distância,Tempo decorrido,Tempo de movimentação,Distância',
  ])('maps the columns of the header %s', (header) => {
    expect(importRows('workout', [header, run])).toMatchObject([
      { sourceName: 'Strava', notes: 'Hot\nand dry', durationSec: 3000, distanceM: 8502.5 },
    ]);
  });

  test('reads even a short distance of the 2018 export in metres', () => {
    const workouts = importRows('workout', [
      'id,date,name,type,description,elapsed_time,distance,commute,gear,filename',
      '1000000001,2018-05-08 17:00:00,A,Run,,1800,35.0,false,,',
    ]);

    expect(workouts).toMatchObject([{ sourceName: 'Strava', distanceM: 35 }]);
  });

  test('reads a single distance in kilometres for a run and in metres for a row', () => {
    const workouts = importRows('workout', [
      STRAVA_HEADER,
      '1,"Aug 12, 2019, 5:00:00 AM",A,Run,,1800,5.00,,,',
      '2,"Aug 13, 2019, 5:00:00 AM",B,Rowing,,600,"1,650",,,',
    ]);

    expect(workouts).toMatchObject([{ distanceM: 5000 }, { distanceM: 1650 }]);
  });
});

test('reads a Whoop workout in the zone of its cycle', () => {
  const workouts = importRows('workout', [
    'Cycle timezone,Workout start time,Workout end time,Activity name,Energy burned (cal)',
    'UTC-07:00,2026-07-06 18:00:00,2026-07-06 18:45:00,Weightlifting,250',
  ]);

  expect(workouts).toMatchObject([
    {
      sourceName: 'Whoop',
      date: '2026-07-06',
      startedAt: '2026-07-07T01:00:00.000Z',
      durationSec: 2700,
    },
  ]);
});

test('recognizes translated Whoop workouts by the values in their columns', () => {
  const workouts = importRows('workout', [
    'Zyklusbeginn,Zyklusende,Zeitzone,Beginn,Ende,Dauer (Min.),Aktivität,Belastung,Verbrannte Energie (cal)',
    '2026-02-09 23:00:00,,UTC+01:00,2026-02-10 17:00:00,2026-02-10 17:40:00,40,Radfahren,9.5,320.0',
  ]);

  expect(workouts).toMatchObject([
    { sourceName: 'Whoop', type: 'ride', durationSec: 2400, kcal: 320 },
  ]);
});
