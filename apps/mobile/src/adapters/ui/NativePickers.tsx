import DateTimePicker from '@react-native-community/datetimepicker';
import {
  type LocalDateTime,
  type LocalTime,
  toInstant,
  toLocalDateTime,
} from '@workout-meal-log/domain/dates';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/sheet/ModalSheet';
import { Column } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import type { DatePickerProps, PickerProps } from '../../services/UiServices';
import { AndroidPickerDialog } from './AndroidPickerDialog';

// The picker takes a Date. This supplies the part that is not picked, far from any clock change.
const REFERENCE_DATE_TIME: LocalDateTime = { date: '2020-01-15', time: '12:00' };

function NativePicker({
  mode,
  title,
  value,
  maxDate,
  onPick,
  onClose,
}: DatePickerProps & { mode: keyof LocalDateTime }): ReactNode {
  const { timeZone } = useFormatter();

  function createDate(parts: Partial<LocalDateTime>): Date {
    return new Date(toInstant({ ...REFERENCE_DATE_TIME, ...parts }, timeZone));
  }

  function confirmSelection(date: Date): void {
    onPick(toLocalDateTime(date.toISOString(), timeZone)[mode]);
    onClose();
  }

  const [selection, setSelection] = useState(() => createDate({ [mode]: value }));
  const maximumDate = maxDate ? createDate({ date: maxDate, time: '23:59' }) : undefined;
  const pickerProps = { mode, value: selection, maximumDate };

  // On Android the picker is a dialog; on iOS it is a view.
  if (Platform.OS === 'android') {
    return (
      <AndroidPickerDialog
        {...pickerProps}
        onValueChange={(_, date) => confirmSelection(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => confirmSelection(selection)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          onValueChange={(_, date) => setSelection(date)}
        />
      </Column>
    </ModalSheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactNode {
  return <NativePicker mode="date" {...props} />;
}

export function NativeTimePicker(props: PickerProps<LocalTime>): ReactNode {
  return <NativePicker mode="time" {...props} />;
}
