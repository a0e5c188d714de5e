import { expect, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildDailyTarget } from '@workout-meal-log/test/builders/targets';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { pullProfileEdit } from '@workout-meal-log/test/support/screens/pullDrafts';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

import { countChanges } from '../../database/changeLog';
import { readDailyTarget } from '../calories';

async function renderProfile(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Profile');
  return app;
}

async function saveGoal(name: string) {
  await pressButton('Goal');
  await selectOption(name);
  await pressButton('Save');
}

test('applies a new goal to the target of today', async () => {
  const { log } = await renderProfile();

  await saveGoal('Gain');

  expect(readDailyTarget(log.database, '2026-06-10')?.kcal).toBe(2977);
});

test('keeps the target of earlier days after a new goal', async () => {
  const { log } = await renderProfile();

  await saveGoal('Gain');

  expect(readDailyTarget(log.database, '2026-06-09')?.kcal).toBe(2200);
});

test('steps the pace by half a pound in imperial units', async () => {
  await renderProfile({ profile: { units: 'imperial', paceKgPerWeek: 0.45359237 } });
  await pressButton('Goal');
  const slider = await screen.findByRole('slider', { name: 'Pace' });

  await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ text: '1.5\u00A0lb a week' });
});

test('changes the figure without changing the sex or the target', async () => {
  const { log } = await renderProfile();

  await selectOption('Woman');

  expect(readAllRows(log, 'profile')).toMatchObject([{ figure: 'female', sex: 'male' }]);
  expect(readAllRows(log, 'dailyTarget')).toHaveLength(1);
});

test('keeps the exact height when only the birth year is edited in imperial units', async () => {
  const { log } = await renderProfile({ profile: { units: 'imperial', heightCm: 180 } });
  await pressButton('About you');
  await fillField('Birth year', '1990');

  await pressButton('Save');

  expect(readAllRows(log, 'profile')).toMatchObject([{ birthYear: 1990, heightCm: 180 }]);
});

test('keeps an adjusted manual target when the height is edited', async () => {
  const manualTarget = buildDailyTarget({ date: '2026-06-03', reason: 'manual', proteinG: 190 });
  const adjustedTarget = buildDailyTarget({
    date: '2026-06-08',
    reason: 'weeklyAdjust',
    proteinG: 190,
  });
  const { log } = await renderProfile({
    drafts: [draftCreate('dailyTarget', manualTarget), draftCreate('dailyTarget', adjustedTarget)],
  });
  await pressButton('About you');
  await fillField('Height', '182');

  await pressButton('Save');

  expect(readDailyTarget(log.database, '2026-06-10')).toEqual(adjustedTarget);
});

test('keeps the height and weight when a units change is pulled', async () => {
  const { log } = await renderProfile();
  await pressButton('About you');
  await fillField('Birth year', '1990');

  await pullProfileEdit(log, { units: 'imperial' });
  await pressButton('Save');

  expect(readAllRows(log, 'profile')).toMatchObject([
    { birthYear: 1990, heightCm: 180, startWeightKg: 80 },
  ]);
});

test('keeps a height that is pulled while the birth year is edited', async () => {
  const { log } = await renderProfile();
  await pressButton('About you');
  await fillField('Birth year', '1990');

  await pullProfileEdit(log, { heightCm: 185 });
  await pressButton('Save');

  expect(readAllRows(log, 'profile')).toMatchObject([{ birthYear: 1990, heightCm: 185 }]);
});

test('asks before going back discards typed input', async () => {
  await renderProfile();
  await pressButton('About you');
  await fillField('Birth year', '1990');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows Welcome after sign-out', async () => {
  await renderProfile();

  await pressButton('Sign out');

  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
});

test('deletes the token at sign-out', async () => {
  const { services } = await renderProfile();

  await pressButton('Sign out');

  expect(await services.tokenStore.read()).toBeNull();
});

test('keeps the unsynced changes at sign-out', async () => {
  const { log } = await renderProfile();
  await selectOption('Imperial');

  await pressButton('Sign out');

  expect(countChanges(log.database, 'pending')).toBe(1);
});
