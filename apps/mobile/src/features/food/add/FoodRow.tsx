import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Selectable } from '../../../components/form/Selectable';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/list/ListRow';
import { Metric } from '../../../components/Metric';
import { Column, Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { radius, size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { describePortion } from '../nutrients/describePortion';
import { MacroLine } from '../nutrients/MacroLine';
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
  const formatter = useFormatter();
  const plateFood = plate.findFood(props.food);
  const isOnPlate = plateFood !== undefined;
  const food = plateFood ?? props.food;

  return (
    <Row
      gap="xs"
      style={[styles.row, hasSeparator && { borderTopWidth: 1, borderColor: colors.separator }]}
    >
      <Column flex={1}>
        <ListRow
          title={food.description}
          trailing={<Metric variant="bodyStrong">{formatter.formatKcal(food.kcal)}</Metric>}
          hasChevron={false}
          onPress={() => onAdjust(food)}
        >
          <MacroLine nutrients={food} portionText={describePortion(food, formatter)} />
        </ListRow>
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
          <View
            style={[
              styles.circle,
              { backgroundColor: isOnPlate ? colors.actionPrimary : colors.control },
            ]}
          >
            <Icon
              glyph={isOnPlate ? Check : Plus}
              size="small"
              color={isOnPlate ? 'onActionPrimary' : 'textPrimary'}
            />
          </View>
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
  circle: {
    width: 30,
    height: 30,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
