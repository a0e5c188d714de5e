import { useIsFocused } from '@react-navigation/native';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  type SharedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import type { FigureSpec } from './rendering/figureCache';
import { type Recording, useRecording } from './rendering/useRecording';

export interface Playback {
  /** From 0 to 1 over one loop. It advances on the UI thread, without a React render. */
  phase: SharedValue<number>;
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

/** With Reduce Motion, playback starts paused on the frame that shows the exercise best. */
export function usePlayback(spec: FigureSpec, speed = 1): Playback {
  const { durationSec, stillPhase } = spec.animation;
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const isRunning = useIsScreenVisible() && !isPaused;
  const phase = useSharedValue(isPaused ? stillPhase : 0);
  const recording = useRecording(spec, phase, isRunning);
  const isAdvancing = isRunning && recording !== null && recording.frames.length > 0;
  const loopDurationMs = (durationSec * MS_PER_SECOND) / speed;

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    phase.set((phase.get() + (timeSincePreviousFrame ?? 0) / loopDurationMs) % 1);
  }, false);

  useEffect(() => frameCallback.setActive(isAdvancing), [frameCallback, isAdvancing]);

  return { phase, recording, isPaused, togglePause: () => setIsPaused(!isPaused) };
}
