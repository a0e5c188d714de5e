import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import type { SleepNight } from '@workout-meal-log/domain/sleep';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { fillField, pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

import { readNight } from './sleepQueries';

const RECORDED_NIGHT = buildSleepNight({
  source: 'health',
  lightMin: 380,
  deepMin: 70,
  unstagedMin: 0,
});

async function openNight(night: SleepNight, otherNights: SleepNight[] = []) {
  const drafts = [night, ...otherNights].map((row) => draftCreate('sleepNight', row));
  const { log } = await renderApp({ drafts });
  await openRoute('SleepEntry', { nightId: night.id });
  return log;
}

async function pickBedtime(time: string) {
  await pressButton(/^Bedtime/);
  await fillField('Time of day', time);
  await pressButton('Done');
}

async function pickWakeDate(date: string) {
  await pressButton(/^Wake date/);
  await pressButton(date);
}

test('shows a night that is added from Today on its card', async () => {
  await renderApp({ drafts: [draftCreate('sleepNight', buildSleepNight({ date: '2026-06-09' }))] });
  await pressButton(/Add last night/);

  await pickBedtime('23:36');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Last night/ })).toHaveTextContent(/7 h 24 min/);
});

test('puts a bedtime after midnight on the wake date', async () => {
  const log = await openNight(buildSleepNight());

  await pickBedtime('01:30');
  await pressButton('Save');

  expect(readAllRows(log, 'sleepNight')).toMatchObject([
    { start: '2026-06-09T23:30:00.000Z', unstagedMin: 330 },
  ]);
});

test.each([
  { timeZone: 'Europe/Berlin', date: '2026-03-29', expectedMin: 420 },
  { timeZone: 'America/New_York', date: '2026-11-01', expectedMin: 540 },
])(
  'counts $expectedMin min from 23:00 to 07:00 across the clock change in $timeZone',
  async ({ timeZone, date, expectedMin }) => {
    const { log } = await renderApp({ timeZone, now: `${date}T15:00:00.000Z` });
    await openRoute('SleepEntry');

    await pressButton('Save');

    expect(readAllRows(log, 'sleepNight')).toMatchObject([{ date, unstagedMin: expectedMin }]);
  },
);

test('keeps the end of a night whose bedtime is edited after travel', async () => {
  const night = buildSleepNight({ end: '2026-06-10T05:00:00.000Z' });
  const { log } = await renderApp({
    timeZone: 'America/Los_Angeles',
    drafts: [draftCreate('sleepNight', night)],
  });
  await openRoute('SleepEntry', { nightId: night.id });

  await pickBedtime('14:05');
  await pressButton('Save');

  expect(readAllRows(log, 'sleepNight')).toMatchObject([
    { date: '2026-06-10', start: '2026-06-09T21:05:00.000Z', end: '2026-06-10T05:00:00.000Z' },
  ]);
});

test('refuses a bedtime that equals the wake time', async () => {
  await openNight(buildSleepNight());

  await pickBedtime('07:00');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/within 20 hours after your bedtime/);
});

test('leaves no night on the old date after a move', async () => {
  const log = await openNight(buildSleepNight());

  await pickWakeDate('2026-06-08');
  await pressButton('Save');

  expect(readAllRows(log, 'sleepNight')).toEqual([buildSleepNight({ date: '2026-06-08' })]);
});

test('warns when the chosen date already has a night', async () => {
  await openNight(buildSleepNight(), [buildSleepNight({ date: '2026-06-08', unstagedMin: 300 })]);

  await pickWakeDate('2026-06-08');

  expect(screen.getByText(/Saving replaces its 5 h/)).toBeOnTheScreen();
});

test('replaces the manual night of the date that it moves to', async () => {
  const log = await openNight(buildSleepNight(), [
    buildSleepNight({ date: '2026-06-08', unstagedMin: 300 }),
  ]);

  await pickWakeDate('2026-06-08');
  await pressButton('Save');

  expect(readAllRows(log, 'sleepNight')).toMatchObject([{ date: '2026-06-08', unstagedMin: 480 }]);
});

test('keeps the stages of a recorded night that is saved unchanged', async () => {
  const log = await openNight(RECORDED_NIGHT);

  await pressButton('Save');

  expect(readAllRows(log, 'sleepNight')).toEqual([RECORDED_NIGHT]);
});

test('prefers edited times to the recorded night', async () => {
  const log = await openNight(RECORDED_NIGHT);

  await pickBedtime('22:00');
  await pressButton('Save');

  expect(readNight(log.database, '2026-06-10')).toMatchObject({
    source: 'manual',
    unstagedMin: 540,
  });
});

test('deletes a night', async () => {
  const log = await openNight(buildSleepNight());

  await pressButton('Delete');

  expect(readAllRows(log, 'sleepNight')).toEqual([]);
});
