import type { LocalDate } from '@workout-meal-log/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../Button';

interface DateButtonProps {
  label?: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Entries record the past; only plans may be dated after today. */
  allowsFuture?: boolean;
}

/** Shows a date and opens the platform's date picker. */
export function DateButton({
  label = 'Date',
  value,
  onChange,
  allowsFuture,
}: DateButtonProps): ReactNode {
  const { DatePicker } = useServices();
  const { today, formatRelativeDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        icon={CalendarDays}
        label={formatRelativeDate(value)}
        accessibilityLabel={`${label}: ${formatRelativeDate(value)}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          maxDate={allowsFuture ? undefined : today}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
