import { useIsFocused } from '@react-navigation/native';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  ReduceMotion,
  type SharedValue,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import type { FigureSpec } from './rendering/figureCache';
import { type Recording, useRecording } from './rendering/useRecording';

const INFINITE_REPEAT_COUNT = -1;

export interface Playback {
  /** From 0 to 1 over one loop. It advances on the UI thread, without a React render. */
  phase: DerivedValue<number>;
  recording: Recording | null;
  isPaused: boolean;
  togglePause: () => void;
}

function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
  return isFocused && isInForeground;
}

/** Repeats one loop from the current phase. Reduce Motion is ignored: it only starts paused. */
function startLoop(loopPosition: SharedValue<number>, durationMs: number): void {
  const reduceMotion = ReduceMotion.Never;
  const startPhase = loopPosition.get() % 1;
  const loop = withTiming(startPhase + 1, {
    duration: durationMs,
    easing: Easing.linear,
    reduceMotion,
  });
  loopPosition.set(startPhase);
  loopPosition.set(withRepeat(loop, INFINITE_REPEAT_COUNT, false, undefined, reduceMotion));
}

/** With Reduce Motion, playback starts paused on the frame that shows the exercise best. */
export function usePlayback(spec: FigureSpec, speed = 1): Playback {
  const { durationSec, stillPhase } = spec.animation;
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const isRunning = useIsScreenVisible() && !isPaused;
  const loopPosition = useSharedValue(isPaused ? stillPhase : 0);
  const phase = useDerivedValue(() => loopPosition.get() % 1);
  const recording = useRecording(spec, phase, isRunning);
  const isAdvancing = isRunning && recording !== null && recording.frames.length > 0;
  const loopDurationMs = (durationSec * MS_PER_SECOND) / speed;

  useEffect(() => {
    if (!isAdvancing) return;
    startLoop(loopPosition, loopDurationMs);
    return () => cancelAnimation(loopPosition);
  }, [loopPosition, loopDurationMs, isAdvancing]);

  return { phase, recording, isPaused, togglePause: () => setIsPaused(!isPaused) };
}
