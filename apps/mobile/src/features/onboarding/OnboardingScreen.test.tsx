import { expect, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { appendHealthChange } from '@workout-meal-log/dev/fakeHealth/editFakeHealth';
import { buildHealthSleep } from '@workout-meal-log/test/builders/health';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

const METRIC_ANSWERS = { 'Birth year': '1993', Height: '180', 'Current weight': '80' };

async function advanceToGoal(answers: Record<string, string> = METRIC_ANSWERS) {
  await pressButton('Continue');
  await selectOption('Male');
  for (const [label, text] of Object.entries(answers)) await fillField(label, text);
  await pressButton('Continue');
  await pressButton('Continue');
}

async function finishOnboarding() {
  await pressButton('Continue');
  await pressButton('Not now');
  await pressButton('Start logging');
}

test('saves a first target for the chosen goal and pace', async () => {
  const { log } = await renderApp({ profile: null });
  await advanceToGoal();
  await selectOption('Lose');
  await fireEventAsync(screen.getByLabelText('Pace'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  await finishOnboarding();

  expect(readAllRows(log, 'dailyTarget')).toMatchObject([{ date: '2026-06-10', kcal: 1987 }]);
});

test('does not count the starting weight as an entry', async () => {
  await renderApp({ profile: null });
  await advanceToGoal();

  await finishOnboarding();

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

test('stores imperial answers in metric units', async () => {
  const { log } = await renderApp({ profile: null, locale: 'en-US' });
  await advanceToGoal({ 'Birth year': '1993', Height: '5', Inches: '10', 'Current weight': '200' });

  await finishOnboarding();

  expect(readAllRows(log, 'profile')).toMatchObject([
    { heightCm: expect.closeTo(177.8), startWeightKg: expect.closeTo(90.718474, 6) },
  ]);
});

test('explains why a user under 18 gets no deficit', async () => {
  await renderApp({ profile: null });
  await advanceToGoal({ ...METRIC_ANSWERS, 'Birth year': '2010' });

  await selectOption('Lose');

  expect(screen.getByText(/Under 18 your body is still growing/)).toBeOnTheScreen();
});

test('shows last night on Today after connecting the health store', async () => {
  const { device } = await renderApp({ profile: null });
  appendHealthChange(device, 'sleep', { record: buildHealthSleep() });
  await advanceToGoal();
  await pressButton('Continue');

  await pressButton('Connect health data');
  await pressButton('Start logging');

  expect(await screen.findByText('Last night')).toBeOnTheScreen();
});
