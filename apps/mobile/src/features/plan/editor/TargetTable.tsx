import { countEqualSets, type SetTargetField } from '@workout-meal-log/domain/plans';
import type { SetValues } from '@workout-meal-log/domain/workouts';
import { inRange } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { CompactText } from '../../../components/largeText';
import { Column } from '../../../components/Stack';
import {
  getSetMarker,
  type SetColumn,
  SetKindButton,
  SetTableHeader,
  SetTableRow,
  SetValueInput,
} from '../../workouts';

/** The cell that is being typed in, and the number of sets that receive its value. */
interface CellEdit {
  setIndex: number;
  field: SetTargetField;
  setCount: number;
}

interface TargetTableProps {
  sets: SetValues[];
  columns: SetColumn[];
  onChange: (sets: SetValues[]) => void;
}

/** A value that is typed in one set also goes to the equal sets directly below it. */
export function TargetTable({ sets, columns, onChange }: TargetTableProps): ReactNode {
  const [cellEdit, setCellEdit] = useState<CellEdit | null>(null);

  function updateSets(firstIndex: number, setCount: number, values: Partial<SetValues>): void {
    const endIndex = firstIndex + setCount;
    onChange(
      sets.map((set, index) =>
        inRange(index, firstIndex, endIndex) ? { ...set, ...values } : set,
      ),
    );
  }

  function changeValue(setIndex: number, field: SetTargetField, value: number | null): void {
    // Counted at the first keystroke only: on the way to 100, a cell also equals a set of 10.
    const isSameCell = cellEdit?.setIndex === setIndex && cellEdit.field === field;
    const setCount = isSameCell ? cellEdit.setCount : countEqualSets(sets, setIndex, field);
    setCellEdit({ setIndex, field, setCount });
    updateSets(setIndex, setCount, { [field]: value });
  }

  function changeKind(setIndex: number, kind: SetValues['kind']): void {
    setCellEdit(null);
    updateSets(setIndex, 1, { kind });
  }

  function removeSet(setIndex: number): void {
    setCellEdit(null);
    onChange(sets.filter((_, index) => index !== setIndex));
  }

  return (
    <Column>
      <CompactText>
        <SetTableHeader columns={columns} />
        {sets.map((set, setIndex) => (
          <SetTableRow key={setIndex}>
            <SetKindButton
              setName={`Set ${setIndex + 1}`}
              marker={getSetMarker(sets, setIndex)}
              kind={set.kind}
              onChange={(kind) => changeKind(setIndex, kind)}
            />
            <Column flex={1} />
            {columns.map((column) => (
              <SetValueInput
                key={column.field}
                column={column}
                setName={`Set ${setIndex + 1}`}
                value={set[column.field]}
                onChange={(value) => changeValue(setIndex, column.field, value)}
              />
            ))}
            <IconButton
              variant="plain"
              icon={X}
              color="textTertiary"
              accessibilityLabel={`Remove set ${setIndex + 1}`}
              isDisabled={sets.length === 1}
              onPress={() => removeSet(setIndex)}
            />
          </SetTableRow>
        ))}
      </CompactText>
    </Column>
  );
}
