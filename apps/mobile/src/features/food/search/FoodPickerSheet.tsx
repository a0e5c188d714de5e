import { MAX_NAME_LENGTH } from '@workout-meal-log/domain/fields';
import { getFoodKey, type PortionedFood } from '@workout-meal-log/domain/nutrition';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SearchField } from '../../../components/form/SearchField';
import { List } from '../../../components/list/ListCard';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { useSheetAutoFocus } from '../../../components/sheet/useSheetAutoFocus';
import { FoodSummaryRow } from '../nutrients/FoodSummaryRow';
import { searchAllFoods } from './interpretFoodText';
import { SearchStatus } from './SearchStatus';
import { useFoodSources } from './useFoodSources';

// Keeps the sheet at its full height, so the field does not move as the results change.
const RESULTS_HEIGHT_RATIO = 0.75;

interface FoodPickerSheetProps {
  title: string;
  initialQuery?: string;
  onPick: (food: PortionedFood) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

export function FoodPickerSheet({
  title,
  initialQuery = '',
  onPick,
  onClose,
}: FoodPickerSheetProps): ReactNode {
  const minHeight = useWindowDimensions().height * RESULTS_HEIGHT_RATIO;
  const inputRef = useSheetAutoFocus();
  const sources = useFoodSources();
  const [query, setQuery] = useState(initialQuery);
  const foods = useMemo(() => searchAllFoods(sources, query), [sources, query]);

  function pickFood(food: PortionedFood): void {
    onPick(food);
    onClose();
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <SearchField
        placeholder="Search foods"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_NAME_LENGTH}
        ref={inputRef}
        selectTextOnFocus
      />
      <View style={{ minHeight }}>
        <List>
          {foods.map((food) => (
            <FoodSummaryRow key={getFoodKey(food)} food={food} onPress={() => pickFood(food)} />
          ))}
        </List>
        <View>{query.trim() !== '' && <SearchStatus resultCount={foods.length} />}</View>
      </View>
    </ModalSheet>
  );
}
