import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { useState } from 'react';
import type { View } from 'react-native';
import { type DerivedValue, useReducedMotion } from 'react-native-reanimated';

import type { FigureSpec } from './rendering/figureCache';
import { type Recording, useRecording } from './rendering/useRecording';
import { useIsVisible } from './useIsVisible';
import { usePhase } from './usePhase';

interface PlaybackOptions {
  speed?: number;
  /** Stays within the motion's `holdInterval`, if it has one. */
  isHolding?: boolean;
}

export interface Playback {
  /** From 0 to 1 over one loop. */
  phase: DerivedValue<number>;
  recording: Recording | null;
  isAdvancing: boolean;
  isPaused: boolean;
  togglePause: () => void;
  /** Recording starts when the laid-out view is attached, and playback runs while it is visible. */
  attachView: (view: View | null) => void;
}

/** With Reduce Motion, playback starts paused on the frame that shows the exercise best. */
export function usePlayback(
  spec: FigureSpec,
  { speed = 1, isHolding = false }: PlaybackOptions,
): Playback {
  const { durationSec, stillPhase, motion } = spec.animation;
  const isMotionReduced = useReducedMotion();
  const [isPaused, setIsPaused] = useState(isMotionReduced);
  const [view, setView] = useState<View | null>(null);
  const isRunning = useIsVisible(view) && !isPaused;
  const initialPhase = isMotionReduced ? stillPhase : 0;
  const recording = useRecording(spec, {
    posterPhase: initialPhase,
    isEnabled: view !== null,
    isRunning,
  });
  const isAdvancing = isRunning && recording !== null && recording.frames.length > 0;
  const phase = usePhase({
    isAdvancing,
    initialPhase,
    loopDurationMs: (durationSec * MS_PER_SECOND) / speed,
    holdInterval: isHolding ? motion.holdInterval : undefined,
  });

  return {
    phase,
    recording,
    isAdvancing,
    isPaused,
    togglePause: () => setIsPaused(!isPaused),
    attachView: setView,
  };
}
