import type { SetChanges, SetEntry } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import {
  getSetMarker,
  RpeButton,
  type SetColumn,
  SetKindButton,
  SetTableRow,
  SetValueInput,
} from '../../workouts';
import { useCompleteSet } from '../hooks/useCompleteSet';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { SetCheckbox } from './SetCheckbox';

interface SetRowProps {
  entry: SetEntry;
  columns: SetColumn[];
  previousText: string;
  isCurrent: boolean;
  isRecord: boolean;
  isRpeVisible: boolean;
}

export function SetRow({ entry, columns, isCurrent, ...props }: SetRowProps): ReactNode {
  const colors = useColors();
  const dispatch = usePlayerDispatch();
  const completeSet = useCompleteSet();
  const { step, set, setIndex } = entry;
  const setName = `Set ${setIndex + 1}`;
  const isDone = set.status === 'done';
  const values = { ...set, ...set.measured };

  function editSet(changes: SetChanges): void {
    dispatch({ type: 'editSet', setId: set.id, changes });
  }

  function toggleSet(): void {
    if (isDone) dispatch({ type: 'reopenSet', setId: set.id });
    else completeSet(entry);
  }

  return (
    <SetTableRow style={isCurrent && styles.currentRow}>
      {isCurrent && (
        <View
          style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.training }]}
        />
      )}
      <SetKindButton
        setName={setName}
        marker={getSetMarker(step.sets, setIndex)}
        kind={set.kind}
        color={isCurrent ? 'trainingText' : 'textSecondary'}
        onChange={(kind) => editSet({ kind })}
        onRemove={
          step.sets.length > 1 ? () => dispatch({ type: 'removeSet', setId: set.id }) : undefined
        }
      />
      <Text
        variant={props.isRpeVisible ? 'footnote' : 'body'}
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit

        style={styles.previous}
      >
        {set.status === 'skipped' ? 'Skipped' : props.previousText}
      </Text>
      {columns.map((column) => (
        <SetValueInput
          key={column.field}
          column={column}
          setName={setName}
          value={values[column.field]}
          variant={isCurrent ? 'filled' : 'plain'}
          color={isCurrent || isDone ? 'textPrimary' : 'textSecondary'}
          onChange={(value) => editSet({ [column.field]: value })}
        />
      ))}
      {props.isRpeVisible && (
        <RpeButton setName={setName} value={set.rpe} onChange={(rpe) => editSet({ rpe })} />
      )}
      <SetCheckbox
        setName={setName}
        isDone={isDone}
        isRecord={props.isRecord}
        onPress={toggleSet}
      />
    </SetTableRow>
  );
}

const styles = StyleSheet.create({
  currentRow: { minHeight: 56 },
  // Drawn behind the cells, because a border on the row would shift them against the other rows.
  frame: { position: 'absolute', inset: 0, zIndex: -1, borderWidth: 1.5, borderRadius: spacing.lg },
  previous: { flex: 1 },
});
