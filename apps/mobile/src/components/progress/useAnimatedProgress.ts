import { clamp } from 'es-toolkit';
import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme/tokens';

const FILL_TIMING = {
  duration: motion.durationMs.ringFill,
  easing: Easing.bezier(...motion.easing.standard),
};

/** Follows `progress` from its previous value, limited to the range from 0 to 1. */
export function useAnimatedProgress(progress: number, delayMs = 0): SharedValue<number> {
  const target = clamp(progress, 0, 1);
  const animatedProgress = useSharedValue(target);
  useEffect(() => {
    animatedProgress.set(withDelay(delayMs, withTiming(target, FILL_TIMING)));
  }, [animatedProgress, target, delayMs]);
  return animatedProgress;
}
