import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { motion, opacity, radius } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const PULSE_KEYFRAMES = { '50%': { opacity: opacity.disabled } };

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  /** Draws a ring of this stroke width, with `height` as its diameter. */
  ringWidth?: number;
}

export function Skeleton({ height, width = '100%', ringWidth }: SkeletonProps): ReactNode {
  const colors = useColors();
  const shape =
    ringWidth === undefined
      ? { width, borderRadius: radius.badge, backgroundColor: colors.control }
      : {
          width: height,
          borderRadius: radius.full,
          borderWidth: ringWidth,
          borderColor: colors.control,
        };
  return (
    <Animated.View
      style={{
        ...shape,
        height,
        animationName: PULSE_KEYFRAMES,
        animationDuration: motion.durationMs.skeletonPulse,
        animationIterationCount: 'infinite',
      }}
    />
  );
}
