import { addDays } from '@workout-meal-log/domain/dates';
import { createPortionedFood, getFoodKey, sumNutrients } from '@workout-meal-log/domain/nutrition';
import { differenceBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Selectable } from '../../../components/form/Selectable';
import { ListRow } from '../../../components/list/ListRow';
import { Metric } from '../../../components/Metric';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import type { MealSlot } from '../meals';
import { useFoodEntries } from '../useFoodEntries';
import { PlateCheckMark } from './PlateCheckMark';
import type { Plate } from './usePlate';

// A single food already takes one tap in the list of recent foods.
const MIN_FOOD_COUNT = 2;

/** Puts every food that the same meal had on the day before `slot` on the plate. */
export function PreviousMealCard({ slot, plate }: { slot: MealSlot; plate: Plate }): ReactNode {
  const { today, formatKcal } = useFormatter();
  const { meal, date = today } = slot;
  const foods = useFoodEntries(addDays(date, -1))
    .filter((entry) => entry.meal === meal)
    .map(createPortionedFood);
  if (foods.length < MIN_FOOD_COUNT) return null;

  const missingFoods = differenceBy(foods, plate.foods, getFoodKey);
  const isOnPlate = missingFoods.length === 0;

  function toggleMeal(): void {
    plate.setFoods(
      isOnPlate ? differenceBy(plate.foods, foods, getFoodKey) : [...plate.foods, ...missingFoods],
    );
  }

  return (
    <Selectable role="checkbox" isSelected={isOnPlate} onPress={toggleMeal}>
      <Card style={styles.card}>
        <Column flex={1}>
          <ListRow
            title={date === today ? 'Same as yesterday' : 'Same as the day before'}
            trailing={<Metric variant="bodyStrong">{formatKcal(sumNutrients(foods).kcal)}</Metric>}
          >
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {foods.map(({ description }) => description).join(' · ')}
            </Text>
          </ListRow>
        </Column>
        <PlateCheckMark isOnPlate={isOnPlate} />
      </Card>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxs,
  },
});
