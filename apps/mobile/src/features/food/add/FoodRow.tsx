import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Selectable } from '../../../components/form/Selectable';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { FoodSummaryRow } from '../nutrients/FoodSummaryRow';
import { PlateCheckMark } from './PlateCheckMark';
import type { Plate } from './usePlate';

export interface ListedFood {
  food: PortionedFood;
  /** Set for a saved food. */
  onEdit?: () => void;
}

interface FoodRowProps extends ListedFood {
  plate: Plate;
  hasSeparator: boolean;
  onAdjust: (food: PortionedFood) => void;
}

/** Its checkbox puts the food on the plate. A food that is on the plate shows that amount. */
export function FoodRow({
  plate,
  hasSeparator,
  onAdjust,
  onEdit,
  ...props
}: FoodRowProps): ReactNode {
  const colors = useColors();
  const plateFood = plate.findFood(props.food);
  const isOnPlate = plateFood !== undefined;
  const food = plateFood ?? props.food;

  return (
    <Row
      gap="xs"
      style={[styles.row, hasSeparator && { borderTopWidth: 1, borderColor: colors.separator }]}
    >
      <Column flex={1}>
        <FoodSummaryRow food={food} onPress={() => onAdjust(food)} />
      </Column>
      <Row>
        {onEdit && (
          <IconButton
            variant="plain"
            icon={Pencil}
            color="textSecondary"
            accessibilityLabel={`Edit ${food.description}`}
            onPress={onEdit}
          />
        )}
        <Selectable
          role="checkbox"
          accessibilityLabel={food.description}
          isSelected={isOnPlate}
          onPress={() => (isOnPlate ? plate.removeFood(food) : plate.addFood(food))}
          style={styles.checkbox}
        >
          <PlateCheckMark isOnPlate={isOnPlate} />
        </Selectable>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.xs },
  checkbox: {
    width: size.minTouchTarget,
    height: size.listRowTwoLine,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
