import { type CalendarDay, getPlanState } from '@workout-meal-log/domain/plans';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Selectable } from '../../../components/form/Selectable';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const CIRCLE_SIZE = 38;
const MARKER_SIZE = 7;

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  onPress: () => void;
}

/** A day number above a marker, which is filled for a logged workout and hollow for a planned one. */
export function DayCell({ day, isSelected, onPress }: DayCellProps): ReactNode {
  const colors = useColors();
  const { today, formatDate } = useFormatter();
  const loggedCount = day.workouts.length;
  const plannedCount = day.plans.filter((plan) => getPlanState(plan, today) === 'planned').length;
  const unselectedColor = day.date === today ? 'trainingText' : 'textPrimary';
  const labelParts = compact([
    formatDate(day.date, 'long'),
    loggedCount > 0 && `${loggedCount} done`,
    plannedCount > 0 && `${plannedCount} planned`,
  ]);

  return (
    <Selectable
      isSelected={isSelected}
      accessibilityLabel={labelParts.join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        collapsable={false}
        style={[styles.circle, isSelected && { backgroundColor: colors.actionPrimary }]}
      >
        <Text variant="bodyStrong" color={isSelected ? 'onActionPrimary' : unselectedColor}>
          {formatDate(day.date, 'day')}
        </Text>
      </View>
      <View
        collapsable={false}
        style={[
          styles.marker,
          plannedCount > 0 && [styles.hollowMarker, { borderColor: colors.training }],
          loggedCount > 0 && { backgroundColor: colors.training },
        ]}
      />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radius.full },
  hollowMarker: { borderWidth: 1.5 },
});
