import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildDailyTarget } from '@workout-meal-log/test/builders/targets';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';

const TUESDAY_MORNING = '2026-06-09T08:00:00.000Z';
const adjustmentDraft = draftCreate(
  'dailyTarget',
  buildDailyTarget({
    date: '2026-06-08',
    reason: 'weeklyAdjust',
    kcal: 2090,
    adjustment: { previousKcal: 2200, paceKgPerWeek: -0.5, observedKgPerWeek: -0.4 },
  }),
);

test('announces the change of the target on Today', async () => {
  await renderApp({ now: TUESDAY_MORNING, drafts: [adjustmentDraft] });

  expect(screen.getByText('Target down 110 kcal. Lost 0.40 kg a week.')).toBeOnTheScreen();
});

test('opens the arithmetic of the adjustment', async () => {
  await renderApp({ now: TUESDAY_MORNING, drafts: [adjustmentDraft] });

  await pressButton('See why');

  expect(screen.getByText('−110 kcal')).toBeOnTheScreen();
});

test('is hidden from Wednesday on', async () => {
  await renderApp({ now: '2026-06-10T08:00:00.000Z', drafts: [adjustmentDraft] });

  expect(screen.queryByText('See why')).toBeNull();
});

test('is hidden once the user has set another target', async () => {
  const manualTarget = buildDailyTarget({ date: '2026-06-09', reason: 'manual' });

  await renderApp({
    now: TUESDAY_MORNING,
    drafts: [adjustmentDraft, draftCreate('dailyTarget', manualTarget)],
  });

  expect(screen.queryByText('See why')).toBeNull();
});
