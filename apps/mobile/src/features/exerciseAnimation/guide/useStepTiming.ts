import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import {
  type ExerciseAnimation,
  listStepIntervals,
  type StepInterval,
} from '@workout-meal-log/exercise-animation';
import { range } from 'es-toolkit';
import { useMemo } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { usePhase } from '../usePhase';
import type { Playback } from '../usePlayback';

/** The steps of a shorter loop, such as one running stride, would change too fast to read. */
const MIN_READABLE_LOOP_DURATION_SEC = 2;
const STEP_COUNT = 3;
const READING_DURATION_MS = 3 * MS_PER_SECOND;

const EVEN_INTERVALS = range(STEP_COUNT).map((stepIndex) => ({
  stepIndex,
  startPhase: stepIndex / STEP_COUNT,
  endPhase: (stepIndex + 1) / STEP_COUNT,
}));

interface StepTiming {
  intervals: StepInterval[];
  phase: DerivedValue<number>;
}

/** The steps follow the figure, or advance at reading speed when its loop is short. */
export function useStepTiming(
  { motion, durationSec }: ExerciseAnimation,
  playback: Playback,
): StepTiming {
  const isLoopShort = durationSec < MIN_READABLE_LOOP_DURATION_SEC;
  const motionIntervals = useMemo(() => listStepIntervals(motion), [motion]);
  const readingPhase = usePhase({
    isAdvancing: isLoopShort && playback.isAdvancing,
    loopDurationMs: STEP_COUNT * READING_DURATION_MS,
  });

  if (isLoopShort) return { intervals: EVEN_INTERVALS, phase: readingPhase };
  return { intervals: motionIntervals, phase: playback.phase };
}
