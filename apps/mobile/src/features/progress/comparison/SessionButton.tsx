import type { Workout } from '@workout-meal-log/domain/workouts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../formatting/FormatterContext';
import type { ColorName } from '../../../theme/colors';
import { size, spacing } from '../../../theme/tokens';
import { describeWorkout } from '../../workouts';
import { useNearbySessions } from './useNearbySessions';

interface SessionButtonProps {
  label: string;
  color: ColorName;
  workout: Workout;
  /** The session in the other column, which stays. */
  otherWorkoutId: string;
  onSelect: (workoutIds: [string, string]) => void;
}

/** A column heading that replaces its session with another of the same type. */
export function SessionButton({
  label,
  color,
  workout,
  otherWorkoutId,
  onSelect,
}: SessionButtonProps): ReactNode {
  const formatter = useFormatter();
  const sessions = useNearbySessions(workout).filter(({ id }) => id !== otherWorkoutId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const date = formatter.formatRelativeDate(workout.date);

  return (
    <>
      <Touchable
        aria-label={`${label}: ${date}`}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        <Text variant="bodyStrong" color={color} style={styles.date}>
          {date}
        </Text>
        <Icon glyph={ChevronDown} size="small" color="textSecondary" />
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={label}
          items={sessions.map((session) => ({
            label: session.title,
            description: `${formatter.formatRelativeDate(session.date)} · ${describeWorkout(session, formatter)}`,
            isSelected: session.id === workout.id,
            onPress: () => onSelect([session.id, otherWorkoutId]),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.minTouchTarget,
  },
  date: { flexShrink: 1 },
});
