import { type PortionedFood, swapFood } from '@workout-meal-log/domain/nutrition';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { Row } from '../../../components/Stack';
import { PortionFields } from '../editor/PortionFields';
import { usePortionForm } from '../editor/usePortionForm';
import { FoodPickerSheet } from '../search/FoodPickerSheet';
import type { EditableItem } from './editableItems';

interface ItemSheetProps extends EditableItem {
  canRemove?: boolean;
  onClose: () => void;
}

/** Corrects, swaps or removes one item. */
export function ItemSheet({
  food,
  onChange,
  canRemove = true,
  onClose,
}: ItemSheetProps): ReactNode {
  const form = usePortionForm(food);
  const [isSwapping, setIsSwapping] = useState(false);
  const [genericName] = form.food.description.split(',');

  function submitItem(editedFood: PortionedFood | null): void {
    onClose();
    onChange(editedFood);
  }

  return (
    <ModalSheet
      title={form.food.description}
      onClose={onClose}
      trailing={
        <Button
          variant="secondary"
          size="medium"
          icon={Repeat}
          label="Swap"
          onPress={() => setIsSwapping(true)}
        />
      }
      footer={
        <Row gap="sm">
          {canRemove && (
            <Button variant="destructive" label="Remove" onPress={() => submitItem(null)} />
          )}
          <Button
            label="Done"
            onPress={form.methods.handleSubmit(submitItem)}
            style={styles.doneButton}
          />
        </Row>
      }
    >
      <PortionFields form={form} />
      {isSwapping && (
        <FoodPickerSheet
          title="Swap food"
          initialQuery={genericName}
          onPick={(replacement) => form.updateFood((typedFood) => swapFood(typedFood, replacement))}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ doneButton: { flex: 1 } });
