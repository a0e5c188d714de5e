import { type PortionedFood, stepAmount } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stepper } from '../../../components/form/Stepper';
import { CompactText } from '../../../components/largeText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../formatting/FormatterContext';
import { NO_BREAK_SPACE } from '../../../formatting/quantityFormatter';
import { size } from '../../../theme/tokens';
import { describeAmount } from '../nutrients/describePortion';

interface AmountStepperProps {
  food: PortionedFood;
  onChange: (food: PortionedFood) => void;
  /** Opens a sheet in which the amount is typed. */
  onPressAmount: () => void;
}

export function AmountStepper({ food, onChange, onPressAmount }: AmountStepperProps): ReactNode {
  // A long unit wraps below its number.
  const amountText = describeAmount(food, useFormatter()).replace(NO_BREAK_SPACE, ' ');
  return (
    <Stepper
      valueName={food.description}
      canDecrease={stepAmount(food, -1) !== null}
      onStep={(direction) => onChange(stepAmount(food, direction) ?? food)}
    >
      <Touchable
        aria-label={`Amount: ${amountText}`}
        onPress={() => onPressAmount()}
        style={styles.amount}
      >
        <CompactText>
          <Text variant="bodyStrong" align="center" numberOfLines={2}>
            {amountText}
          </Text>
        </CompactText>
      </Touchable>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  amount: { width: 76, minHeight: size.minTouchTarget, justifyContent: 'center' },
});
