import { type PortionedFood, stepAmount } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stepper } from '../../../components/form/Stepper';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { NO_BREAK_SPACE } from '../../../formatting/quantityFormatter';
import { maxFontSizeMultiplier } from '../../../theme/typography';
import { describeAmount } from '../nutrients/describePortion';

interface AmountStepperProps {
  food: PortionedFood;
  onChange: (food: PortionedFood) => void;
}

export function AmountStepper({ food, onChange }: AmountStepperProps): ReactNode {
  const formatter = useFormatter();
  return (
    <Stepper
      valueName={food.description}
      canDecrease={stepAmount(food, -1) !== null}
      onStep={(direction) => onChange(stepAmount(food, direction) ?? food)}
    >
      <Text
        variant="bodyStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontSizeMultiplier.numeric}
        style={styles.amount}
      >
        {describeAmount(food, formatter).replace(NO_BREAK_SPACE, ' ')}
      </Text>
    </Stepper>
  );
}

const styles = StyleSheet.create({ amount: { width: 76 } });
