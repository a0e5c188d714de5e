import type { LocalDate } from '@workout-meal-log/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { useFormatter } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';

interface NightPickerButtonProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function NightPickerButton({ value, onChange }: NightPickerButtonProps): ReactNode {
  const { DatePicker } = useServices();
  const { today } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={CalendarDays}
        accessibilityLabel="Choose a night"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title="Wake date"
          value={value}
          maxDate={today}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
