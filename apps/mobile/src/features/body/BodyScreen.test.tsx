import { expect, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildBodyMetric, draftWeighIns } from '@workout-meal-log/test/builders/body';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

test('asks for more weigh-ins after the first one', async () => {
  await renderApp({ drafts: draftWeighIns({ '2026-06-10': 80 }) });

  await pressButton(/Weight trend/);

  expect(screen.getByRole('heading', { name: 'Need more weigh-ins' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('projects the weight from four weigh-ins that span a week', async () => {
  await renderApp({
    drafts: draftWeighIns({
      '2026-06-03': 80,
      '2026-06-05': 80,
      '2026-06-08': 80,
      '2026-06-10': 80,
    }),
  });

  await openRoute('Body');

  expect(screen.getByText('80.0 kg by 24 Jun')).toBeOnTheScreen();
});

test('names the date of the selected point in the headline', async () => {
  await renderApp({ drafts: draftWeighIns({ '2026-06-09': 80, '2026-06-10': 82 }) });
  await openRoute('Body');
  const chart = screen.getByRole('img', { name: /Weight trend chart/ });

  await fireEventAsync(chart, 'accessibilityAction', { nativeEvent: { actionName: 'next' } });

  expect(screen.getByText('Weight trend · Yesterday')).toBeOnTheScreen();
});

test('charts the whole history in the range All', async () => {
  await renderApp({ drafts: draftWeighIns({ '2020-01-15': 95, '2026-06-10': 80 }) });
  await openRoute('Body');

  await selectOption('All');

  expect(screen.getByRole('img', { name: /95\.0 kg on 15 Jan 2020/ })).toBeOnTheScreen();
});

test('saves a waist measurement without a weight', async () => {
  const { log } = await renderApp();
  await openRoute('Body');

  await pressButton(/Waist/);
  await fillField('Waist', '86.5');
  await pressButton('Save');

  expect(readAllRows(log, 'bodyMetric')).toMatchObject([{ weightKg: null, waistCm: 86.5 }]);
});

test('shows the change of body fat over the range', async () => {
  const metrics = [
    buildBodyMetric({ date: '2026-05-11', bodyFatPct: 21 }),
    buildBodyMetric({ bodyFatPct: 19.5 }),
  ];
  await renderApp({ drafts: metrics.map((metric) => draftCreate('bodyMetric', metric)) });
  await openRoute('Body');

  await pressButton(/Body fat/);

  expect(screen.getByText('−1.5 %')).toBeOnTheScreen();
});
