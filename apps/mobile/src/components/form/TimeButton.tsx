import type { LocalTime } from '@workout-meal-log/domain/dates';
import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../Button';

interface TimeButtonProps {
  label: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

/** Shows a time of day and opens the platform's time picker. */
export function TimeButton({ label, value, onChange }: TimeButtonProps): ReactNode {
  const { TimePicker } = useServices();
  const timeText = useFormatter().formatLocalTime(value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        label={timeText}
        accessibilityLabel={`${label}: ${timeText}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={label}
          value={value}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
