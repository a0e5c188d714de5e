import { addDays, type LocalDate, MIN_DATE } from '@workout-meal-log/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useServices } from '../../../services/ServicesContext';

interface DayNavigationProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DayNavigation({ date, onChange }: DayNavigationProps): ReactNode {
  const { DatePicker } = useServices();
  const { today } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous day"
        isDisabled={date <= MIN_DATE}
        onPress={() => onChange(addDays(date, -1))}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next day"
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      <IconButton
        icon={CalendarDays}
        accessibilityLabel="Choose a day"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title="Day"
          value={date}
          maxDate={today}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
