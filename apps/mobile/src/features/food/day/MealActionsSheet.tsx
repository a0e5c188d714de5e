import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DateButton } from '../../../components/form/DateButton';
import { FormActions } from '../../../components/form/FormActions';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { MealPicker } from '../MealPicker';
import { getMealName, MEAL_LABELS, type MealSlot } from '../meals';
import { useFoodEntries } from '../useFoodEntries';
import { CopySummary } from './CopySummary';
import { suggestCopyDate, useCopyEntries } from './useCopyEntries';

export function MealActionsSheet({ route }: StaticScreenProps<Required<MealSlot>>): ReactNode {
  const source = route.params;
  const navigation = useNavigation();
  const closeSheet = useCloseScreen();
  const { today } = useFormatter();
  const entries = useFoodEntries(source.date).filter((entry) => entry.meal === source.meal);
  const { copyEntries, commitError } = useCopyEntries();
  const [date, setDate] = useState(suggestCopyDate(source.date, today));
  const [meal, setMeal] = useState(source.meal);

  function openAddFood(): void {
    closeSheet();
    navigation.navigate('AddFood', source);
  }

  function openSavedMeal(): void {
    closeSheet();
    navigation.navigate('SavedMeal', { foods: entries });
  }

  function copyMeal(): void {
    if (copyEntries(entries, { date, meal })) closeSheet();
  }

  return (
    <Sheet
      title={MEAL_LABELS[source.meal]}
      onClose={closeSheet}
      footer={
        <FormActions
          saveLabel={`Copy to ${getMealName(meal)}`}
          onSave={copyMeal}
          errorMessage={commitError}
        />
      }
    >
      <Column gap="xs">
        <View>
          <List>
            <CopySummary date={source.date} entries={entries} />
            <ListRow
              title="Add more food"
              leading={<Icon glyph={Plus} color="textSecondary" />}
              onPress={openAddFood}
            />
            <ListRow
              title="Save as a meal"
              leading={<Icon glyph={BookmarkPlus} color="textSecondary" />}
              onPress={openSavedMeal}
            />
            <ListRow
              title="Copy to"
              leading={<Icon glyph={Copy} color="textSecondary" />}
              trailing={<DateButton label="Copy to" value={date} onChange={setDate} />}
            />
          </List>
        </View>
        <MealPicker value={meal} onChange={setMeal} />
      </Column>
    </Sheet>
  );
}
