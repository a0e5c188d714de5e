import {
  findSetEntry,
  getUpcomingEntry,
  type PlayerState,
  type SetEntry,
} from '@workout-meal-log/domain/player';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../formatting/FormatterContext';
import { radius, size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useExercises } from '../../exercises';
import { describeSet } from '../../workouts';
import { getStepExercise } from '../describeEntry';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';

/** From a done set, the upcoming one. Otherwise the last completed set, if it is not in the table. */
export function findShortcutEntry(state: PlayerState, currentEntry: SetEntry): SetEntry | null {
  if (currentEntry.set.status === 'done') return getUpcomingEntry(state);
  const lastEntry = findSetEntry(state, state.lastSetId);
  return lastEntry?.set.status === 'done' && lastEntry.step !== currentEntry.step
    ? lastEntry
    : null;
}

/** Selects `entry`, so that a set can be corrected during its rest after the player has moved on. */
export function SetShortcut({ entry: { step, set } }: { entry: SetEntry }): ReactNode {
  const colors = useColors();
  const dispatch = usePlayerDispatch();
  const exercise = getStepExercise(step, useExercises());
  const values = describeSet({ ...set, ...set.measured }, exercise, useFormatter());
  const isDone = set.status === 'done';
  const caption = isDone ? 'Last set' : 'Next set';

  return (
    <Touchable
      aria-label={`${caption}: ${exercise.name}, ${values}`}
      onPress={() => dispatch({ type: 'selectSet', setId: set.id })}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      {isDone && <Icon glyph={ChevronLeft} size="small" color="textSecondary" />}
      <Text variant="footnote" color="textSecondary">
        {caption}
      </Text>
      <Text variant="footnoteStrong" numberOfLines={2} style={styles.name}>
        {exercise.name}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {values}
      </Text>
      {!isDone && <Icon glyph={ChevronRight} size="small" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  name: { flex: 1 },
});
