import { importRows, parseLines, previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

test('computes body fat from the fat mass of Withings', () => {
  const metrics = importRows('bodyMetric', [
    'Date,"Weight (kg)","Fat mass (kg)","Bone mass (kg)",Comments',
    '"2026-02-10 07:00:00",80,20,3,',
    '"2026-02-10 21:00:00",81,,,',
  ]);

  expect(metrics).toMatchObject([
    { weightKg: 80, bodyFatPct: 25 },
    { weightKg: 81, bodyFatPct: null },
  ]);
});

test('takes only weight, body fat and waist from FitNotes', () => {
  const metrics = importRows('bodyMetric', [
    'Date,Time,Measurement,Value,Unit',
    '2026-02-18,07:30:00,Bodyweight,72.5,kgs',
    '2026-02-19,07:30:00,Chest,90.0,cm',
    '2026-02-20,07:30:00,Waist,30,in',
  ]);

  expect(metrics).toMatchObject([
    { weightKg: 72.5, waistCm: null },
    { weightKg: null, waistCm: 76.2 },
  ]);
});

test('joins the Cronometer measurements of one minute into one entry', () => {
  const metrics = importRows('bodyMetric', [
    'Day,Time,Group,Metric,Unit,Amount',
    '2024-03-02,7:00 AM,,Weight (Apple Health),lbs,100',
    '2024-03-02,7:00 AM,,Heart Rate,bpm,60',
    '2024-03-02,7:00 AM,,Body Fat,%,21',
  ]);

  expect(metrics).toMatchObject([{ weightKg: 45.359237, bodyFatPct: 21 }]);
});

test('leaves out a deleted Lose It weight', () => {
  const metrics = importRows('bodyMetric', [
    'Date,Weight,Last Updated,Deleted',
    '05/02/2023,91.5,2023-05-02T08:00:00+0100,false',
    '05/03/2023,90.5,2023-05-03T08:00:00+0100,true',
  ]);

  expect(metrics).toMatchObject([{ date: '2023-05-02' }]);
});

test('takes the unit of Libra from the line above its header', () => {
  const metrics = importRows('bodyMetric', [
    '#Version: 6',
    '#Units: lbs',
    '#date;weight;weight trend;body fat',
    '2026-02-10T07:00:00.000Z;100.0;101.0;',
  ]);

  expect(metrics).toMatchObject([{ weightKg: 45.359237 }]);
});

test('dates Garmin weigh-ins by the date row above them', () => {
  const metrics = importRows('bodyMetric', [
    'Time,Weight,Change,BMI,Body Fat,Skeletal Muscle Mass,',
    '" Feb 10, 2026",',
    '9:10 PM,71.0 kg,--,--,--,--,',
    '6:50 AM,70.2 kg,--,--,--,--,',
  ]);

  expect(metrics).toMatchObject([
    { measuredAt: '2026-02-10T21:10:00.000Z' },
    { measuredAt: '2026-02-10T06:50:00.000Z' },
  ]);
});

test('reads a body fat of 0 from Fitbit as not measured', () => {
  const preview = previewLines(['Body', 'Date,Weight,BMI,Fat', '2021-11-01,80,24.1,0']);

  expect(preview).toMatchObject({ problems: [], drafts: [{ after: { bodyFatPct: null } }] });
});

test.each(['America/New_York', 'Asia/Tokyo'])('keeps a date without a time in %s', (timeZone) => {
  const metrics = importRows('bodyMetric', ['Date,Weight (kg)', '2026-02-10,80'], { timeZone });

  expect(metrics).toMatchObject([{ date: '2026-02-10' }]);
});

test.each([
  ['MyFitnessPal', 'Date,Weight'],
  ['Withings', 'Date,Poids (kg),Gras (kg),Masse osseuse (kg)'],
  ['FitNotes', 'Date,Time,Measurement,Value,Unit'],
  ['Cronometer', 'Day,Group,Metric,Unit,Amount'],
  ['Fitbit', 'Date,Weight,BMI,Fat'],
  ['Lose It', 'Date,Weight,Last Updated,Deleted'],
  ['Libra', '#date,weight,weight trend,body fat'],
])('recognizes %s by %s', (formatName, header) => {
  expect(parseLines([header, '2026-02-10,80']).formatName).toBe(formatName);
});

test.each([
  [
    'daily activity',
    ['Activities', 'Date,Calories Burned,Steps,Distance,Floors', '2026-02-10,2500,8000,6,4'],
  ],
  ['an empty sleep table', ['Sleep', 'Start Time,End Time,Minutes Asleep,Minutes Awake']],
])('reads the weights of a Fitbit export that also has %s', (_, otherLines) => {
  const lines = ['Body', 'Date,Weight,BMI,Fat', '2026-02-10,80,24,0', '', ...otherLines];

  const metrics = importRows('bodyMetric', lines, { answers: { weightUnit: 'kg' } });

  expect(metrics).toMatchObject([{ weightKg: 80 }]);
});

test('reads body fat from a German Fitbit export', () => {
  const metrics = importRows('bodyMetric', ['Datum,Gewicht,BMI,Fett', '20-02-2026,80,24,21']);

  expect(metrics).toMatchObject([{ bodyFatPct: 21 }]);
});
