import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { fillField, pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { pullProfileEdit } from '@workout-meal-log/test/support/screens/pullDrafts';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { disableWrites, readAllRows } from '@workout-meal-log/test/support/testLog';

async function saveWeight(text: string) {
  await fillField('Weight', text);
  await pressButton('Save');
}

test('saves a weight that is typed with a decimal comma', async () => {
  const { log } = await renderApp({ locale: 'de-DE' });
  await openRoute('WeighIn');

  await saveWeight('72,05');

  expect(readAllRows(log, 'bodyMetric')).toMatchObject([{ date: '2026-06-10', weightKg: 72.05 }]);
});

test.each(['72,', '72,0'])('keeps the partial number "%s" as typed', async (text) => {
  await renderApp();
  await openRoute('WeighIn');

  await fillField('Weight', text);

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
});

test('saves nothing and names the valid range when the weight is not a number', async () => {
  const { log } = await renderApp();
  await openRoute('WeighIn');

  await saveWeight('7,2,5');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 20 to 500');
  expect(readAllRows(log, 'bodyMetric')).toEqual([]);
});

test('backdates a weigh-in', async () => {
  const { log } = await renderApp();
  await openRoute('WeighIn');

  await pressButton('Date: Today');
  await pressButton('2026-06-08');
  await saveWeight('80');

  expect(readAllRows(log, 'bodyMetric')).toMatchObject([
    { date: '2026-06-08', measuredAt: '2026-06-08T10:00:00.000Z' },
  ]);
});

test('moves a weigh-in by one day after travel', async () => {
  const metric = buildBodyMetric({ date: '2026-06-10', measuredAt: '2026-06-10T05:30:00.000Z' });
  const { log } = await renderApp({
    timeZone: 'America/Los_Angeles',
    drafts: [draftCreate('bodyMetric', metric)],
  });
  await openRoute('WeighIn', { metricId: metric.id });

  await pressButton('Date: Today');
  await pressButton('2026-06-09');
  await pressButton('Save');

  expect(readAllRows(log, 'bodyMetric')).toMatchObject([
    { date: '2026-06-09', measuredAt: '2026-06-09T05:30:00.000Z' },
  ]);
});

test('keeps 180 lb exact when it is saved unchanged in kilograms', async () => {
  const metric = buildBodyMetric({ weightKg: 81.6466266 });
  const { log } = await renderApp({ drafts: [draftCreate('bodyMetric', metric)] });
  await openRoute('WeighIn', { metricId: metric.id });

  await pressButton('Save');

  expect(readAllRows(log, 'bodyMetric')).toEqual([metric]);
});

test('keeps the weight when a units change is pulled', async () => {
  const metric = buildBodyMetric({ weightKg: 80 });
  const { log } = await renderApp({ drafts: [draftCreate('bodyMetric', metric)] });
  await openRoute('WeighIn', { metricId: metric.id });

  await pullProfileEdit(log, { units: 'imperial' });
  await pressButton('Save');

  expect(readAllRows(log, 'bodyMetric')).toMatchObject([{ weightKg: 80 }]);
});

test('restores a deleted weigh-in from the toast', async () => {
  const metric = buildBodyMetric();
  const { log } = await renderApp({ drafts: [draftCreate('bodyMetric', metric)] });
  await openRoute('WeighIn', { metricId: metric.id });
  await pressButton('Delete');

  await pressButton('Undo');

  expect(readAllRows(log, 'bodyMetric')).toEqual([metric]);
});

test('keeps the input and shows a message when the write fails', async () => {
  const { log } = await renderApp();
  await openRoute('WeighIn');
  disableWrites(log);

  await saveWeight('79.6');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('79.6');
});
