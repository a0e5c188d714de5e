import type { StaticScreenProps } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DateButton } from '../../../components/form/DateButton';
import { FormActions } from '../../../components/form/FormActions';
import { List } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useFoodEntries } from '../useFoodEntries';
import { CopySummary } from './CopySummary';
import { suggestCopyDate, useCopyEntries } from './useCopyEntries';

export function CopyDaySheet({ route }: StaticScreenProps<{ date: LocalDate }>): ReactNode {
  const source = route.params;
  const closeSheet = useCloseScreen();
  const { today, formatCount } = useFormatter();
  const entries = useFoodEntries(source.date);
  const { copyEntries, commitError } = useCopyEntries();
  const [date, setDate] = useState(suggestCopyDate(source.date, today));

  function copyDay(): void {
    if (copyEntries(entries, { date })) closeSheet();
  }

  return (
    <Sheet
      title="Copy day"
      onClose={closeSheet}
      footer={
        <FormActions
          saveLabel={`Copy ${formatCount(entries.length, 'food')}`}
          onSave={copyDay}
          errorMessage={commitError}
        />
      }
    >
      <View>
        <List>
          <CopySummary date={source.date} entries={entries} />
          <ListRow
            title="Copy to"
            trailing={<DateButton label="Copy to" value={date} onChange={setDate} />}
          />
        </List>
      </View>
    </Sheet>
  );
}
