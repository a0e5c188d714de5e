import {
  getTotalWeightG,
  measureFood,
  type Portion,
  type PortionedFood,
  setPortion,
} from '@workout-meal-log/domain/nutrition';
import { UNITS } from '@workout-meal-log/domain/units';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Input } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { useFontScale } from '../../../components/largeText';
import { type MenuItem, MenuSheet } from '../../../components/sheet/MenuSheet';
import { Row } from '../../../components/Stack';
import { useControlColor } from '../../../components/SurfaceContext';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../formatting/FormatterContext';
import { radius, size, spacing } from '../../../theme/tokens';
import type { PortionForm } from './usePortionForm';
import { usePortionOptions } from './usePortionOptions';

const MAX_AMOUNT_LENGTH = 7;
const INPUT_WIDTH = 60;

function UnitText({ food }: { food: PortionedFood }): ReactNode {
  return (
    <Text color="textSecondary" numberOfLines={2} style={styles.shrinking}>
      {measureFood(food).unit}
    </Text>
  );
}

function UnitButton({ form, weightG }: { form: PortionForm; weightG: number }): ReactNode {
  const { formatQuantity } = useFormatter();
  const portions = usePortionOptions(form.food);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function createMenuItem(portion: Portion): MenuItem {
    return {
      label: portion.label ?? 'Grams',
      description: portion.label === null ? undefined : formatQuantity(portion.weightG, UNITS.gram),
      isSelected: portion.label === form.food.portionLabel,
      onPress: () => form.updateFood((food) => setPortion(food, portion)),
    };
  }

  return (
    <>
      <Touchable
        aria-label={`Unit: ${measureFood(form.food).unit}`}
        onPress={() => setIsMenuOpen(true)}
        style={styles.unitButton}
      >
        <UnitText food={form.food} />
        <Icon glyph={ChevronDown} size="small" color="textSecondary" />
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title="Measure in"
          items={[{ label: null, weightG }, ...portions].map(createMenuItem)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

/** The amount in grams or portions. The unit can be changed when the food's weight is known. */
export function AmountField({ form }: { form: PortionForm }): ReactNode {
  const backgroundColor = useControlColor();
  const { field } = useController({ control: form.methods.control, name: 'amount' });
  const width = INPUT_WIDTH * useFontScale('metricSmall');
  const weightG = getTotalWeightG(form.food);
  return (
    <Row gap="xs" style={[styles.field, { backgroundColor }]}>
      <Input
        aria-label="Amount"
        variant="metricSmall"
        inputMode="decimal"
        maxLength={MAX_AMOUNT_LENGTH}
        selectTextOnFocus
        value={field.value}
        onChangeText={form.typeAmount}
        style={[styles.input, { width }]}
      />
      {weightG === null ? (
        <UnitText food={form.food} />
      ) : (
        <UnitButton key={form.food.catalogFoodId} form={form} weightG={weightG} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flexShrink: 1,
    borderRadius: radius.control,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  input: { flexShrink: 0, minHeight: size.listRow, textAlign: 'center' },
  unitButton: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minWidth: size.minTouchTarget,
    minHeight: size.listRow,
  },
  shrinking: { flexShrink: 1 },
});
