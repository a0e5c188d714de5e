import {
  getCurrentEntry,
  isAwaitingStart,
  type PlayerState,
} from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ProgressRing } from '../../../components/progress/ProgressRing';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useNowMs } from '../../../services/useNowMs';
import { motion, spacing } from '../../../theme/tokens';
import { describeDial } from './describeDial';
import { useIsShortWindow } from './useIsShortWindow';

const DIAMETER = 264;
const COMPACT_DIAMETER = 184;
const STROKE_WIDTH = 14;
const MAX_LARGE_VALUE_LENGTH = 'mm:ss'.length;

const PULSE = {
  animationName: { from: { transform: [{ scale: 1.2 }] } },
  animationDuration: motion.durationMs.transition,
};

interface TimerRingProps {
  state: PlayerState;
  /** Names the activity, such as `Hold`. */
  label: string;
}

export function TimerRing({ state, label }: TimerRingProps): ReactNode {
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const isMotionReduced = useReducedMotion();
  const isCompact = useIsShortWindow();

  const dial = describeDial(getCurrentEntry(state), { state, nowMs, formatter });
  const isPaused = state.pausedAtMs !== null && !isAwaitingStart(state);
  const fitsTimerStyle = !isCompact && dial.value.length <= MAX_LARGE_VALUE_LENGTH;

  return (
    <Column align="center" justify="center" style={styles.container}>
      <ProgressRing
        color={isPaused ? 'outline' : 'training'}
        diameter={isCompact ? COMPACT_DIAMETER : DIAMETER}
        strokeWidth={STROKE_WIDTH}
        progress={dial.progress}
      >
        <Text
          variant="footnoteStrong"
          color={isPaused ? 'textSecondary' : 'trainingText'}
          style={styles.label}
          numberOfLines={1}
        >
          {isPaused ? 'Paused' : (dial.label ?? label)}
        </Text>
        {/* The key restarts the pulse for each second. */}
        <Animated.View
          key={dial.isPulsing ? dial.value : undefined}
          style={dial.isPulsing && !isMotionReduced && PULSE}
        >
          <Text
            role="timer"
            variant={fitsTimerStyle ? 'timer' : 'metricLarge'}
            allowFontScaling={false}
          >
            {dial.value}
          </Text>
        </Animated.View>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {dial.caption}
        </Text>
      </ProgressRing>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  label: { paddingHorizontal: spacing.xxl },
});
