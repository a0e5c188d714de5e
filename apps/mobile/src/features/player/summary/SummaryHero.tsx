import type { NewRecord } from '@workout-meal-log/domain/records';
import type { Workout } from '@workout-meal-log/domain/workouts';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Metric } from '../../../components/Metric';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { applyOpacity, type ColorName } from '../../../theme/colors';
import { motion, opacity, radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useExercises } from '../../exercises';
import { describeRecordCategory, describeRecordGain, formatRecordValue } from '../../records';
import { Confetti } from './Confetti';

const INITIAL_BADGE_SCALE = 0.4;
const GLYPH_SIZE = 38;

interface HeroBadgeProps {
  glyph: LucideIcon;
  fill: ColorName;
  color: ColorName;
}

function HeroBadge({ glyph: Glyph, fill, color }: HeroBadgeProps): ReactNode {
  const colors = useColors();
  const scale = useSharedValue(INITIAL_BADGE_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSpring(1, motion.spring.recordBadge));
  }, [scale]);

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.halo,
        { backgroundColor: applyOpacity(colors[fill], opacity.ringTrack) },
        scaleStyle,
      ]}
    >
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        <Glyph size={GLYPH_SIZE} color={colors[color]} />
      </View>
    </Animated.View>
  );
}

export function RecordHero({ record }: { record: NewRecord }): ReactNode {
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  return (
    <Column gap="xxs" align="center" style={styles.hero}>
      <Confetti />
      <HeroBadge glyph={Trophy} fill="recordBadge" color="onRecordBadge" />
      <Text role="heading" variant="headline" color="recordText">
        New record
      </Text>
      <Metric variant="metricLarge">{formatRecordValue(record, formatter)}</Metric>
      <Text color="textSecondary" align="center">
        {describeRecordCategory(record, getExercise)}, {describeRecordGain(record, formatter)}
      </Text>
    </Column>
  );
}

export function SavedHero({ workout }: { workout: Workout }): ReactNode {
  const { formatDistance, formatDuration } = useFormatter();
  const { distanceM, durationSec } = workout;
  return (
    <Column gap="xxs" align="center" style={styles.hero}>
      <HeroBadge glyph={Check} fill="actionTraining" color="onActionTraining" />
      <Text role="heading" variant="headline" color="trainingText">
        Workout saved
      </Text>
      <Metric variant="metricLarge">
        {distanceM ? formatDistance(distanceM, { fractionDigits: 2 }) : formatDuration(durationSec)}
      </Metric>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.md, paddingBottom: spacing.md },
  halo: { padding: 10, borderRadius: radius.full, marginBottom: spacing.sm },
  badge: { padding: GLYPH_SIZE / 2, borderRadius: radius.full },
});
