import { MAX_TEXT_LENGTH } from '@workout-meal-log/domain/fields';
import type { SetLog } from '@workout-meal-log/domain/workouts';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Input } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { size, spacing } from '../../../theme/tokens';
import { RpeButton } from '../setTable/RpeButton';
import type { SetColumn } from '../setTable/setColumns';
import { SetKindButton } from '../setTable/SetKindButton';
import { SetTableRow } from '../setTable/SetTableLayout';
import { SetValueInput } from '../setTable/SetValueInput';

interface LoggedSetRowProps {
  set: SetLog;
  setName: string;
  marker: string;
  columns: SetColumn[];
  onChange: (set: SetLog) => void;
  onRemove: () => void;
}

export function LoggedSetRow({
  set,
  setName,
  marker,
  columns,
  onChange,
  onRemove,
}: LoggedSetRowProps): ReactNode {
  const [isEditingNote, setIsEditingNote] = useState(false);
  const hasNoteField = isEditingNote || set.notes !== '';
  const extraItems = compact([
    !hasNoteField && { label: 'Add note', onPress: () => setIsEditingNote(true) },
    !set.done && { label: 'Mark as done', onPress: () => onChange({ ...set, done: true }) },
  ]);

  return (
    <>
      <SetTableRow>
        <SetKindButton
          setName={setName}
          marker={marker}
          kind={set.kind}
          extraItems={extraItems}
          onChange={(kind) => onChange({ ...set, kind })}
          onRemove={onRemove}
        />
        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.status}>
          {!set.done && 'Skipped'}
        </Text>
        {columns.map((column) => (
          <SetValueInput
            key={column.field}
            column={column}
            setName={setName}
            color={set.done ? 'textPrimary' : 'textTertiary'}
            value={set[column.field]}
            onChange={(value) => onChange({ ...set, [column.field]: value })}
          />
        ))}
        <RpeButton
          setName={setName}
          value={set.rpe}
          onChange={(rpe) => onChange({ ...set, rpe })}
        />
      </SetTableRow>
      {hasNoteField && (
        <Input
          aria-label={`${setName} note`}
          variant="footnote"
          placeholder="Note"
          maxLength={MAX_TEXT_LENGTH}
          autoFocus={isEditingNote}
          value={set.notes}
          onChangeText={(notes) => onChange({ ...set, notes })}
          onFocus={() => setIsEditingNote(true)}
          onEndEditing={() => setIsEditingNote(false)}
          style={styles.note}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  note: { minHeight: size.minTouchTarget, marginLeft: size.minTouchTarget + spacing.xs },
});
