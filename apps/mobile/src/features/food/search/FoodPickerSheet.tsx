import { MAX_NAME_LENGTH } from '@workout-meal-log/domain/fields';
import { getFoodKey, type PortionedFood } from '@workout-meal-log/domain/nutrition';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SearchField } from '../../../components/form/SearchField';
import { List } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { Metric } from '../../../components/Metric';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { useSheetAutoFocus } from '../../../components/sheet/useSheetAutoFocus';
import { useFormatter } from '../../../formatting/FormatterContext';
import { describePortion } from '../nutrients/describePortion';
import { MacroLine } from '../nutrients/MacroLine';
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
  const formatter = useFormatter();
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
            <ListRow
              key={getFoodKey(food)}
              title={food.description}
              trailing={<Metric variant="bodyStrong">{formatter.formatKcal(food.kcal)}</Metric>}
              hasChevron={false}
              onPress={() => pickFood(food)}
            >
              <MacroLine nutrients={food} portionText={describePortion(food, formatter)} />
            </ListRow>
          ))}
        </List>
        <View>{query.trim() !== '' && <SearchStatus resultCount={foods.length} />}</View>
      </View>
    </ModalSheet>
  );
}
