import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import { compact, difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import type { MealSlot } from '../meals';
import { FoodRow, type ListedFood } from './FoodRow';
import { PreviousMealCard } from './PreviousMealCard';
import { type Collection, COLLECTIONS } from './useCollection';
import type { Plate } from './usePlate';

const COLLECTION_LABELS: Record<Collection, string> = {
  recent: 'Recent',
  favorite: 'Favourites',
  custom: 'My foods',
  meal: 'Meals',
};

interface CollectionHeaderProps {
  collection: Collection;
  onChange: (collection: Collection) => void;
  slot: MealSlot;
  rows: ListedFood[];
  plate: Plate;
  onAdjust: (food: PortionedFood) => void;
}

/** Selects the collection, and shows the foods on the plate that are not among its `rows`. */
export function CollectionHeader({
  collection,
  onChange,
  slot,
  rows,
  plate,
  onAdjust,
}: CollectionHeaderProps): ReactNode {
  const listedFoods = compact(rows.map(({ food }) => plate.findFood(food)));
  const unlistedFoods = difference(plate.foods, listedFoods);
  return (
    <Column gap="sm" style={styles.header}>
      {unlistedFoods.length > 0 && (
        <>
          <SectionHeader title="On your plate" />
          <View>
            {unlistedFoods.map((food, index) => (
              <FoodRow
                key={index}
                food={food}
                plate={plate}
                hasSeparator={index > 0}
                onAdjust={onAdjust}
              />
            ))}
          </View>
        </>
      )}
      <SegmentedControl
        accessibilityLabel="Foods"
        options={COLLECTIONS}
        labels={COLLECTION_LABELS}
        value={collection}
        onChange={onChange}
      />
      {collection === 'recent' && <PreviousMealCard slot={slot} plate={plate} />}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xs } });
