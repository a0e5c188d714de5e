import type { Meal, PortionedFood } from '@workout-meal-log/domain/nutrition';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/screen/ListScreen';
import type { ScreenSlots } from '../../../components/screen/ScreenFrame';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { PortionSheet } from '../editor/PortionSheet';
import type { Interpretation } from '../search/interpretFoodText';
import { SearchStatus } from '../search/SearchStatus';
import { EstimateView } from '../sentence/EstimateView';
import { CollectionFooter } from './CollectionFooter';
import { CollectionHeader } from './CollectionHeader';
import { FoodRow, type ListedFood } from './FoodRow';
import { QuickAddCard } from './QuickAddCard';
import { ScrollReset } from './ScrollReset';
import { type Collection, useCollection } from './useCollection';
import type { FoodText } from './useFoodText';
import type { Plate } from './usePlate';

interface FoodListScreenProps extends ScreenSlots {
  meal: Meal;
  foodText: FoodText;
  plate: Plate;
  onEnterManually: () => void;
}

function selectRows(interpretation: Interpretation, collectionRows: ListedFood[]): ListedFood[] {
  if (interpretation.kind === 'search') return interpretation.results.map((food) => ({ food }));
  return interpretation.kind === 'empty' ? collectionRows : [];
}

/** Lists what the typed text stands for: a collection, search results, an estimate or calories. */
export function FoodListScreen({
  meal,
  foodText,
  plate,
  onEnterManually,
  ...slots
}: FoodListScreenProps): ReactNode {
  const { interpretation, estimate } = foodText;
  const [collection, setCollection] = useState<Collection>('recent');
  const [adjustedFood, setAdjustedFood] = useState<PortionedFood | null>(null);
  const rows = selectRows(interpretation, useCollection(collection, meal));

  function adjustFood(food: PortionedFood): void {
    Keyboard.dismiss();
    setAdjustedFood(food);
  }

  return (
    <>
      <ListScreen
        {...slots}
        data={rows}
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({ item, index }) => (
          <FoodRow {...item} plate={plate} hasSeparator={index > 0} onAdjust={adjustFood} />
        )}
        ListHeaderComponent={
          <>
            <ScrollReset resetKey={foodText.text} />
            {interpretation.kind === 'empty' && (
              <CollectionHeader
                collection={collection}
                onChange={setCollection}
                rows={rows}
                plate={plate}
                onAdjust={adjustFood}
              />
            )}
            {interpretation.kind === 'quickAdd' && <QuickAddCard kcal={interpretation.food.kcal} />}
            {estimate && (
              <EstimateView estimate={estimate} onSearchInstead={foodText.forceSearch} />
            )}
          </>
        }
        ListFooterComponent={
          <Column gap="sm" style={styles.footer}>
            {interpretation.kind === 'empty' && (
              <CollectionFooter collection={collection} isEmpty={rows.length === 0} />
            )}
            {interpretation.kind === 'search' && (
              <>
                <SearchStatus resultCount={rows.length} />
                <Button
                  variant="secondary"
                  size="medium"
                  icon={Pencil}
                  label="Enter manually"
                  onPress={onEnterManually}
                />
              </>
            )}
          </Column>
        }
      />
      {adjustedFood && (
        <PortionSheet
          food={adjustedFood}
          submitLabel={plate.findFood(adjustedFood) ? 'Update plate' : 'Add to plate'}
          onSubmit={plate.putFood}
          onClose={() => setAdjustedFood(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
