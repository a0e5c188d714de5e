import type { ValueRange } from '@workout-meal-log/domain/units';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Stepper } from '../../../components/form/Stepper';
import { Text } from '../../../components/Text';

interface NumberStepperProps {
  /** Completes the button labels, as in "Increase rest". */
  valueName: string;
  value: number;
  valueText: string;
  increment: number;
  range: ValueRange;
  onChange: (value: number) => void;
}

export function NumberStepper({
  value,
  increment,
  range,
  ...props
}: NumberStepperProps): ReactNode {
  return (
    <Stepper
      valueName={props.valueName}
      canDecrease={value > range.min}
      canIncrease={value < range.max}
      onStep={(direction) =>
        props.onChange(clamp(value + direction * increment, range.min, range.max))
      }
    >
      <Text variant="bodyStrong">{props.valueText}</Text>
    </Stepper>
  );
}
