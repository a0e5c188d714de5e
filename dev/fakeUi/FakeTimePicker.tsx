import { type LocalTime, localTimeSchema } from '@workout-meal-log/domain/dates';
import { Button } from '@workout-meal-log/mobile/src/components/Button';
import { InlineNumberInput } from '@workout-meal-log/mobile/src/components/form/InlineNumberInput';
import { ModalSheet } from '@workout-meal-log/mobile/src/components/sheet/ModalSheet';
import { Column } from '@workout-meal-log/mobile/src/components/Stack';
import { Text } from '@workout-meal-log/mobile/src/components/Text';
import type { PickerProps } from '@workout-meal-log/mobile/src/services/UiServices';
import { type ReactNode, useState } from 'react';

export function FakeTimePicker({
  title,
  value,
  onPick,
  onClose,
}: PickerProps<LocalTime>): ReactNode {
  const [text, setText] = useState(value);
  const time = text.padStart('HH:mm'.length, '0');
  const isValid = localTimeSchema.safeParse(time).success;

  function pickTime(): void {
    onPick(time);
    onClose();
  }

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" isDisabled={!isValid} onPress={pickTime} />}
    >
      <Column align="center">
        <InlineNumberInput
          aria-label="Time of day"
          variant="timer"
          inputMode="text"
          value={text}
          onChangeText={setText}
        />
        <Text variant="footnote" color="textSecondary">
          Type a 24-hour time, such as 22:45
        </Text>
      </Column>
    </ModalSheet>
  );
}
