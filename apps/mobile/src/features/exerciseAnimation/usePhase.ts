import type { PhaseInterval } from '@workout-meal-log/exercise-animation';
import { useEffect } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const INFINITE_REPEAT_COUNT = -1;
/** Reduce Motion only makes playback start paused. */
const REDUCE_MOTION = ReduceMotion.Never;

function animatePosition(start: number, end: number, loopDurationMs: number): number {
  return withTiming(end, {
    duration: Math.abs(end - start) * loopDurationMs,
    easing: Easing.linear,
    reduceMotion: REDUCE_MOTION,
  });
}

/** Repeats the whole loop from `phase`. */
function animateLoop(phase: number, loopDurationMs: number): number {
  const loop = animatePosition(phase, phase + 1, loopDurationMs);
  return withRepeat(loop, INFINITE_REPEAT_COUNT, false, undefined, REDUCE_MOTION);
}

/** Plays from `phase` to the next end of `holdInterval`, then back and forth within it. */
function animateHold(phase: number, loopDurationMs: number, holdInterval: PhaseInterval): number {
  const loopIndex = phase > holdInterval.endPhase ? 1 : 0;
  const start = loopIndex + holdInterval.startPhase;
  const end = loopIndex + holdInterval.endPhase;
  const breath = animatePosition(end, start, loopDurationMs);
  return withSequence(
    REDUCE_MOTION,
    animatePosition(phase, end, loopDurationMs),
    withRepeat(breath, INFINITE_REPEAT_COUNT, true, undefined, REDUCE_MOTION),
  );
}

interface PhaseOptions {
  isAdvancing: boolean;
  loopDurationMs: number;
  initialPhase?: number;
  /** The phase stays within this interval once it has reached it. */
  holdInterval?: PhaseInterval;
}

/** Returns a value from 0 to 1 that advances on the UI thread, without a React render. */
export function usePhase({
  isAdvancing,
  loopDurationMs,
  initialPhase = 0,
  holdInterval,
}: PhaseOptions): DerivedValue<number> {
  const loopPosition = useSharedValue(initialPhase);

  useEffect(() => {
    if (!isAdvancing) return;
    const startPhase = loopPosition.get() % 1;
    loopPosition.set(startPhase);
    loopPosition.set(
      holdInterval
        ? animateHold(startPhase, loopDurationMs, holdInterval)
        : animateLoop(startPhase, loopDurationMs),
    );
    return () => cancelAnimation(loopPosition);
  }, [loopPosition, loopDurationMs, holdInterval, isAdvancing]);

  return useDerivedValue(() => loopPosition.get() % 1);
}
