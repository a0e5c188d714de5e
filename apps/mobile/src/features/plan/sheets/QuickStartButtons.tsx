import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { CompactText } from '../../../components/largeText';
import { Row } from '../../../components/Stack';
import { useControlColor } from '../../../components/SurfaceContext';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { radius, spacing } from '../../../theme/tokens';
import { useStartWorkout } from '../../player';

const QUICK_STARTS = [
  {
    type: 'strength',
    title: 'Workout',
    label: 'Empty workout',
    accessibilityLabel: 'Start an empty workout',
  },
  { type: 'run', title: 'Run', label: 'Run', accessibilityLabel: 'Start a run' },
  { type: 'ride', title: 'Ride', label: 'Ride', accessibilityLabel: 'Start a ride' },
] as const;

/** Each button starts a workout without steps. */
export function QuickStartButtons(): ReactNode {
  const startWorkout = useStartWorkout();
  const backgroundColor = useControlColor();
  return (
    <Row gap="sm" align="stretch">
      {QUICK_STARTS.map(({ type, title, label, accessibilityLabel }) => (
        <Touchable
          key={type}
          aria-label={accessibilityLabel}
          onPress={() => startWorkout({ title, type, steps: [] })}
          style={[styles.tile, { backgroundColor }]}
        >
          <Icon glyph={WORKOUT_TYPE_ICONS[type]} size="large" color="trainingText" />
          <CompactText>
            <Text variant="footnoteStrong" align="center">
              {label}
            </Text>
          </CompactText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.card,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
});
