import { draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import { countDaysBetween, moveByDays } from '@workout-meal-log/domain/dates';
import type { FoodEntry, PortionedFood } from '@workout-meal-log/domain/nutrition';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCommit } from '../../../account/useCommit';
import { Button } from '../../../components/Button';
import { DateButton } from '../../../components/form/DateButton';
import { FormActions } from '../../../components/form/FormActions';
import { FormTextField } from '../../../components/form/FormFields';
import { Sheet } from '../../../components/sheet/Sheet';
import { Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { PortionFields } from '../editor/PortionFields';
import { usePortionForm } from '../editor/usePortionForm';
import { ItemList } from '../items/ItemList';
import { MealPicker } from '../MealPicker';
import { FavoriteButton } from '../saved/FavoriteButton';

interface FoodEntryEditorProps {
  entry: FoodEntry;
  onClose: () => void;
}

export function FoodEntryEditor({ entry, onClose }: FoodEntryEditorProps): ReactNode {
  const { timeZone } = useFormatter();
  const { commit, commitError } = useCommit();
  const form = usePortionForm(entry);
  const [meal, setMeal] = useState(entry.meal);
  const [date, setDate] = useState(entry.date);
  const [isRenaming, setIsRenaming] = useState(false);

  function saveEntry(food: PortionedFood): void {
    const eatenAt = moveByDays(entry.eatenAt, countDaysBetween(entry.date, date), timeZone);
    const draft = draftSave('foodEntry', entry, { ...food, id: entry.id, meal, date, eatenAt });
    if (commit([draft], { confirmation: 'Entry saved' })) onClose();
  }

  function deleteEntry(): void {
    if (commit([draftDelete('foodEntry', entry)], { confirmation: 'Entry deleted' })) onClose();
  }

  return (
    <Sheet
      title={form.food.description}
      onClose={onClose}
      trailing={<FavoriteButton form={form} onToggle={commit} />}
      footer={
        <FormActions
          onSave={form.methods.handleSubmit(saveEntry)}
          onDelete={deleteEntry}
          errorMessage={commitError}
        />
      }
    >
      {isRenaming && (
        <FormTextField control={form.methods.control} name="description" label="Name" autoFocus />
      )}
      <MealPicker value={meal} onChange={setMeal} />
      <PortionFields form={form} />
      <ItemList form={form} />
      <Row gap="sm" style={styles.options}>
        <DateButton value={date} onChange={setDate} />
        {!isRenaming && (
          <Button
            variant="secondary"
            size="medium"
            icon={Pencil}
            label="Rename"
            onPress={() => setIsRenaming(true)}
          />
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { flexWrap: 'wrap' } });
