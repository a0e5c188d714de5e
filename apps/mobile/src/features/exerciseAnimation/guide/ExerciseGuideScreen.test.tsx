import { afterEach, expect, jest, test } from '@jest/globals';
import { Skia } from '@shopify/react-native-skia';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { readPlayerOutput } from '@workout-meal-log/dev/fakePlayer/fakePlayerOutput';
import { FakeSafeAreaProvider } from '@workout-meal-log/dev/fakeUi/FakeSafeAreaProvider';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton, toggleCheckbox } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { Profiler, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

// The back squat's loop takes 3500 ms. Its steps start at 0, 560 and 2100 ms.
const LOOP_DURATION_MS = 3500;
const FRAME_DURATION_MS = 16;
const POLL_INTERVAL_MS = 200;
const FIGURE_SIZE = 300;

afterEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.spyOn(View.prototype, 'measureInWindow').mockReset();
});

async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

function getCurrentStepNumber() {
  const steps = screen.getAllByLabelText(/^Step \d/, { includeHiddenElements: true });
  return steps.findIndex((step) => step.props['aria-selected'] === true) + 1;
}

async function advanceToStep(stepNumber: number) {
  for (let elapsedMs = 0; getCurrentStepNumber() !== stepNumber; elapsedMs += FRAME_DURATION_MS) {
    if (elapsedMs > 2 * LOOP_DURATION_MS) throw new Error(`Step ${stepNumber} did not start`);
    await advanceTime(FRAME_DURATION_MS);
  }
}

async function openGuide(exerciseId: string) {
  await openRoute('ExerciseGuide', { exerciseId });
  await fireEventAsync(screen.getByLabelText(/ animation, /), 'layout', {
    nativeEvent: { layout: { width: FIGURE_SIZE, height: FIGURE_SIZE } },
  });
}

async function scrollFigureTo(windowY: number) {
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation((onMeasure) => onMeasure(0, windowY, FIGURE_SIZE, FIGURE_SIZE));
  await advanceTime(POLL_INTERVAL_MS);
}

/** Returns at the start of the second repetition, when the loop is recorded. */
async function renderPlayingGuide(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openGuide('back-squat');
  await advanceToStep(3);
  await advanceToStep(1);
  return app;
}

test.each([
  [300, 1],
  [1500, 2],
  [2500, 3],
])('highlights the step for %d ms into the repetition', async (elapsedMs, expectedStepNumber) => {
  await renderPlayingGuide();

  await advanceTime(elapsedMs);

  expect(getCurrentStepNumber()).toBe(expectedStepNumber);
});

test('keeps a step of running highlighted for several strides', async () => {
  await renderApp();
  await openGuide('running');
  await advanceToStep(2);

  await advanceTime(2800);

  expect(getCurrentStepNumber()).toBe(2);
});

test('takes twice as long at half speed', async () => {
  await renderPlayingGuide();

  await toggleCheckbox('Half speed');
  await advanceTime(3000);

  expect(getCurrentStepNumber()).toBe(2);
});

test('stops while it is paused', async () => {
  await renderPlayingGuide();

  await pressButton('Pause');
  await advanceTime(1500);

  expect(getCurrentStepNumber()).toBe(1);
});

test('stops while another screen covers it', async () => {
  await renderPlayingGuide();

  await openRoute('WeighInHistory');
  await advanceTime(1500);

  expect(getCurrentStepNumber()).toBe(1);
});

test('stops while it is scrolled out of view', async () => {
  await renderPlayingGuide();

  await scrollFigureTo(-FIGURE_SIZE);
  await advanceTime(1500);

  expect(getCurrentStepNumber()).toBe(1);
});

test('continues when it is scrolled back into view', async () => {
  await renderPlayingGuide();
  await scrollFigureTo(-FIGURE_SIZE);

  await scrollFigureTo(0);
  await advanceTime(1500);

  expect(getCurrentStepNumber()).toBe(2);
});

test('stops while the app is in the background', async () => {
  const { device } = await renderPlayingGuide();

  await setDeviceState(device, { isInForeground: false });
  await advanceTime(1500);

  expect(getCurrentStepNumber()).toBe(1);
});

test('continues from the same phase when the app returns to the foreground', async () => {
  const { device } = await renderPlayingGuide();
  await setDeviceState(device, { isInForeground: false });
  await advanceTime(1500);

  await setDeviceState(device, { isInForeground: true });
  await advanceTime(1500);

  expect(getCurrentStepNumber()).toBe(2);
});

test('records no frame when a cached loop plays again', async () => {
  await renderPlayingGuide();
  await pressButton('Close');
  const createRecorder = jest.spyOn(Skia, 'PictureRecorder');

  await openGuide('back-squat');
  await advanceToStep(3);

  expect(createRecorder).not.toHaveBeenCalled();
});

test('causes no React render during a step', async () => {
  const onRender = jest.fn();
  function SafeAreaProvider({ children }: PropsWithChildren) {
    return (
      <Profiler id="app" onRender={onRender}>
        <FakeSafeAreaProvider>{children}</FakeSafeAreaProvider>
      </Profiler>
    );
  }
  await renderPlayingGuide({ services: { SafeAreaProvider } });
  await advanceToStep(2);
  onRender.mockClear();

  await advanceTime(1000);

  expect(onRender).not.toHaveBeenCalled();
});

test('starts paused with Reduce Motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderApp();

  await openGuide('back-squat');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('plays with Reduce Motion after a tap on the figure', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderApp();
  await openGuide('back-squat');

  await pressButton('Back squat animation, paused');
  await advanceToStep(3);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('reads the steps aloud', async () => {
  const { services } = await renderApp();
  await openGuide('back-squat');

  await pressButton('Read the steps aloud');

  expect(readPlayerOutput(services.keyValueStore).spokenTexts).toEqual([
    expect.stringContaining('Sit down until your thighs are level.'),
  ]);
});

test('offers to edit a custom exercise that has no animation', async () => {
  const exercise = buildCustomExercise({ animationId: null });
  await renderApp({ drafts: [draftCreate('customExercise', exercise)] });

  await openRoute('ExerciseGuide', { exerciseId: exercise.id });

  expect(screen.getByRole('button', { name: 'Edit exercise' })).toBeOnTheScreen();
});
