import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/list/ListRow';
import { Metric } from '../../../components/Metric';
import { useFormatter } from '../../../formatting/FormatterContext';
import { describePortion } from './describePortion';
import { MacroLine } from './MacroLine';

interface FoodSummaryRowProps {
  food: PortionedFood;
  onPress: () => void;
}

export function FoodSummaryRow({ food, onPress }: FoodSummaryRowProps): ReactNode {
  const formatter = useFormatter();
  return (
    <ListRow
      title={food.description}
      trailing={<Metric variant="bodyStrong">{formatter.formatKcal(food.kcal)}</Metric>}
      hasChevron={false}
      onPress={onPress}
    >
      <MacroLine nutrients={food} portionText={describePortion(food, formatter)} />
    </ListRow>
  );
}
