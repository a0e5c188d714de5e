import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ListScreen } from '../../../components/screen/ListScreen';
import type { ScreenSlots } from '../../../components/screen/ScreenFrame';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { PortionSheet } from '../editor/PortionSheet';
import type { MealSlot } from '../meals';
import type { Interpretation } from '../search/interpretFoodText';
import { EstimateView } from '../sentence/EstimateView';
import { UnmatchedWordsCard } from '../sentence/UnmatchedWordsCard';
import { CollectionFooter } from './CollectionFooter';
import { CollectionHeader } from './CollectionHeader';
import { FoodRow, type ListedFood } from './FoodRow';
import { QuickAddCard } from './QuickAddCard';
import { ScrollReset } from './ScrollReset';
import { SearchFooter } from './SearchFooter';
import { type Collection, useCollection } from './useCollection';
import type { FoodText } from './useFoodText';
import type { Plate } from './usePlate';

interface FoodListScreenProps extends ScreenSlots {
  slot: MealSlot;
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
  slot,
  foodText,
  plate,
  onEnterManually,
  ...screenProps
}: FoodListScreenProps): ReactNode {
  const { interpretation, estimate, aiParser } = foodText;
  const [collection, setCollection] = useState<Collection>('recent');
  const [adjustedFood, setAdjustedFood] = useState<PortionedFood | null>(null);
  const rows = selectRows(interpretation, useCollection(collection, slot.meal));
  const adjustedPlateFood = adjustedFood && plate.findFood(adjustedFood);

  function adjustFood(food: PortionedFood): void {
    Keyboard.dismiss();
    setAdjustedFood(food);
  }

  function submitPortion(food: PortionedFood): void {
    if (adjustedPlateFood) plate.replaceFood(adjustedPlateFood, food);
    else plate.addFood(food);
    // The search has found its food, so the field is ready for the next one.
    foodText.setText('');
  }

  return (
    <>
      <ListScreen
        {...screenProps}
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
                slot={slot}
                rows={rows}
                plate={plate}
                onAdjust={adjustFood}
              />
            )}
            {interpretation.kind === 'quickAdd' && <QuickAddCard food={interpretation.food} />}
            {estimate && (
              <Column gap="cardGap">
                {/* First, so that the keyboard never hides what the total leaves out. */}
                {estimate.unmatchedWords.length > 0 && (
                  <UnmatchedWordsCard
                    words={estimate.unmatchedWords}
                    aiParser={aiParser}
                    onResolve={(food) => estimate.addFood(food, estimate.unmatchedWords)}
                  />
                )}
                <EstimateView estimate={estimate} onSearchInstead={foodText.forceSearch} />
              </Column>
            )}
          </>
        }
        ListFooterComponent={
          <Column gap="sm" style={styles.footer}>
            {interpretation.kind === 'empty' && (
              <CollectionFooter collection={collection} isEmpty={rows.length === 0} />
            )}
            {interpretation.kind === 'search' && (
              <SearchFooter
                resultCount={rows.length}
                aiParser={aiParser}
                onEnterManually={onEnterManually}
              />
            )}
          </Column>
        }
      />
      {adjustedFood && (
        <PortionSheet
          food={adjustedFood}
          submitLabel={adjustedPlateFood ? 'Update plate' : 'Add to plate'}
          onSubmit={submitPortion}
          onClose={() => setAdjustedFood(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
