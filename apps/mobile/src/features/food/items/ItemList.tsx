import {
  combineFoods,
  joinFoodNames,
  listItemFoods,
  type PortionedFood,
} from '@workout-meal-log/domain/nutrition';
import { isMealSentence } from '@workout-meal-log/food-catalog';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { List } from '../../../components/list/ListCard';
import { spacing } from '../../../theme/tokens';
import type { PortionForm } from '../editor/usePortionForm';
import { FoodSummaryRow } from '../nutrients/FoodSummaryRow';
import { useFoodCatalog } from '../search/useFoodCatalog';
import { type EditableItem, listEditableItems } from './editableItems';
import { ItemSheet } from './ItemSheet';

/** The foods inside a sentence or a saved meal. Changing one recomputes the totals in `form`. */
export function ItemList({ form }: { form: PortionForm }): ReactNode {
  const { catalog } = useFoodCatalog();
  const [openItem, setOpenItem] = useState<EditableItem | null>(null);
  if (form.food.items.length === 0) return null;

  function replaceItems(foods: PortionedFood[]): void {
    form.updateFood(({ description, source }) => {
      // A sentence states the previous amounts. Any other name still applies.
      const isOutdated = source === 'text' && catalog && isMealSentence(catalog, description);
      return combineFoods(foods, {
        description: isOutdated ? joinFoodNames(foods) : description,
        source,
      });
    });
  }

  function openSheet(item: EditableItem): void {
    Keyboard.dismiss();
    setOpenItem(item);
  }

  const items = listEditableItems(listItemFoods(form.food), replaceItems);
  return (
    <View style={styles.list}>
      <List>
        {items.map((item, index) => (
          <FoodSummaryRow key={index} food={item.food} onPress={() => openSheet(item)} />
        ))}
      </List>
      {openItem && (
        <ItemSheet {...openItem} canRemove={items.length > 1} onClose={() => setOpenItem(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.xs } });
