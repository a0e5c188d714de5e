import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildRoute } from '@workout-meal-log/test/builders/routes';
import { buildWorkout, buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import { openTab } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

const GARMIN_SOURCE = { source: 'garmin', sourceName: 'Garmin Forerunner 265' } as const;
const garminRun = buildWorkout({ type: 'run', ...GARMIN_SOURCE });
const appRun = buildWorkout({ type: 'run', date: '2026-06-09' });
const earlierAppRun = buildWorkout({ type: 'run', date: '2026-06-01' });
const drafts = [
  ...[garminRun, appRun, earlierAppRun].map((workout) => draftCreate('workout', workout)),
  draftCreate(
    'workoutSamples',
    buildWorkoutSamples({ id: appRun.id, route: buildRoute([320]), ...GARMIN_SOURCE }),
  ),
];

test.each(['Today', 'Plan', 'Progress'])(
  'names the device of a Garmin workout on %s',
  async (tabName) => {
    await renderApp({ drafts });

    await openTab(tabName);

    expect(await screen.findByText('Garmin Forerunner 265')).toBeOnTheScreen();
  },
);

test('names the device that added samples to a workout from the app', async () => {
  await renderApp({ drafts });

  await openRoute('WorkoutDetail', { workoutId: appRun.id });

  expect(screen.getByText('Includes data from Garmin Forerunner 265')).toBeOnTheScreen();
});

test('names the device on the full-screen route', async () => {
  await renderApp({ drafts });

  await openRoute('WorkoutRoute', { workoutId: appRun.id });

  expect(screen.getByRole('heading', { name: 'Garmin Forerunner 265' })).toBeOnTheScreen();
});

test('names the device in a comparison', async () => {
  await renderApp({ drafts });

  await openRoute('Compare', { workoutIds: [earlierAppRun.id, appRun.id] });

  expect(screen.getByText('Includes data from Garmin Forerunner 265')).toBeOnTheScreen();
});
