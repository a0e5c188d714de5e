import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Row } from '../../../components/Stack';
import { motion, opacity, radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const DOT_DELAYS_MS = [0, 200, 400];
const PULSE = {
  animationName: { '50%': { opacity: opacity.disabled } },
  animationDuration: motion.durationMs.skeletonPulse,
  animationIterationCount: 'infinite',
} as const;

export function TypingDots(): ReactNode {
  const backgroundColor = useColors().textSecondary;
  return (
    <Row accessible role="progressbar" aria-label="Coach is answering" style={styles.dots}>
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, { ...PULSE, animationDelay, backgroundColor }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { gap: 6, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
