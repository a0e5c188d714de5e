import { parseDecimal } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { InlineNumberInput } from '../../../components/form/InlineNumberInput';
import { Stepper } from '../../../components/form/Stepper';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FieldRow } from './FieldRow';
import type { WorkoutControl } from './useWorkoutForm';

const STEP_MINUTES = 5;

interface DurationPartProps {
  label: string;
  symbol: string;
  field: { value: string; onChange: (text: string) => void };
}

function DurationPart({ label, symbol, field }: DurationPartProps): ReactNode {
  return (
    <Row>
      <InlineNumberInput
        aria-label={label}
        variant="bodyStrong"
        inputMode="numeric"
        value={field.value}
        onChangeText={field.onChange}
      />
      <Text variant="bodyStrong">{symbol}</Text>
    </Row>
  );
}

interface DurationFieldProps {
  control: WorkoutControl;
  hasSeconds: boolean;
}

export function DurationField({ control, hasSeconds }: DurationFieldProps): ReactNode {
  const minutes = useController({ control, name: 'minutes' });
  const seconds = useController({ control, name: 'seconds' });
  const minuteCount = Math.round(parseDecimal(minutes.field.value) ?? 0);
  const error = minutes.fieldState.error ?? seconds.fieldState.error;
  return (
    <FieldRow label="Duration" errorMessage={error?.message}>
      <Stepper
        valueName="duration"
        canDecrease={minuteCount > STEP_MINUTES}
        onStep={(direction) =>
          minutes.field.onChange(String(minuteCount + direction * STEP_MINUTES))
        }
      >
        <DurationPart label="Minutes" symbol="min" field={minutes.field} />
        {hasSeconds && <DurationPart label="Seconds" symbol="s" field={seconds.field} />}
      </Stepper>
    </FieldRow>
  );
}
