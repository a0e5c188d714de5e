import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftWeighIns } from '@workout-meal-log/test/builders/body';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

const steadyWeighIns = draftWeighIns({
  '2026-05-28': 80,
  '2026-06-01': 80,
  '2026-06-04': 80,
  '2026-06-07': 80,
});

test('projects the weight week by week at the target', async () => {
  await renderApp();

  await openRoute('Calories');

  expect(
    screen.getByRole('img', { name: /Today 80\.0 kg, 17 Jun 79\.8 kg, 24 Jun 79\.6 kg/ }),
  ).toBeOnTheScreen();
});

test('asks for more weigh-ins when the target follows the weight', async () => {
  await renderApp({ profile: { targetMode: 'followWeight' } });

  await openRoute('Calories');

  expect(screen.getByRole('heading', { name: 'Need more weigh-ins' })).toBeOnTheScreen();
});

test('asks for no more weigh-ins on the Monday after two weeks with enough', async () => {
  await renderApp({
    now: '2026-06-08T05:00:00.000Z',
    profile: { targetMode: 'followWeight' },
    drafts: steadyWeighIns,
  });

  await openRoute('Calories');

  expect(screen.queryByText('Need more weigh-ins')).toBeNull();
});

test('explains an adjustment that the weekly limit reduced', async () => {
  await renderApp({ profile: { targetMode: 'followWeight' }, drafts: steadyWeighIns });
  await openRoute('Calories');

  await pressButton(/Weight held steady/);

  expect(screen.getByText('−550 kcal')).toBeOnTheScreen();
  expect(screen.getByText(/moves at most 150 kcal a week/)).toBeOnTheScreen();
});

test('shows the difference of the two rates as they are displayed', async () => {
  await renderApp({
    profile: { targetMode: 'followWeight', units: 'imperial' },
    drafts: draftWeighIns({
      '2026-05-28': 80,
      '2026-06-01': 79.747,
      '2026-06-04': 79.557,
      '2026-06-07': 79.367,
    }),
  });
  await openRoute('Calories');

  await pressButton(/Lost 0\.98/);

  expect(screen.getByText('−1.10 lb a week')).toBeOnTheScreen();
  expect(screen.getByText('−0.12 lb a week')).toBeOnTheScreen();
});

test('says why no deficit is planned under the age of 18', async () => {
  await renderApp({ profile: { birthYear: 2010 } });

  await openRoute('Calories');

  expect(screen.getByText(/Under 18 your body is still growing/)).toBeOnTheScreen();
});

test('explains a target that was raised without enough weigh-ins', async () => {
  await renderApp({ profile: { birthYear: 2010, goal: 'maintain', targetMode: 'followWeight' } });
  await openRoute('Calories');

  await pressButton(/Raised to maintenance/);

  expect(screen.getByText(/Under 18 your body is still growing/)).toBeOnTheScreen();
  expect(screen.getByText(/too few weigh-ins/)).toBeOnTheScreen();
});
