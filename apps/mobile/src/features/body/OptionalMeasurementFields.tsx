import { type Unit, UNITS } from '@workout-meal-log/domain/units';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/form/FormFields';
import { Column, Row } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import type { WeighInControl } from './useWeighInForm';

interface OptionalFieldProps {
  control: WeighInControl;
  name: 'waist' | 'bodyFat';
  label: string;
  unit: Unit;
}

/** A button that turns into a field. A field that has a saved value starts open. */
function OptionalField({ control, name, label, unit }: OptionalFieldProps): ReactNode {
  const hasSavedValue = Boolean(useFormState({ control }).defaultValues?.[name]);
  const [isAdded, setIsAdded] = useState(false);

  if (!hasSavedValue && !isAdded) {
    return (
      <Button
        variant="secondary"
        size="medium"
        icon={Plus}
        label={label}
        accessibilityLabel={`Add ${label.toLowerCase()}`}
        onPress={() => setIsAdded(true)}
      />
    );
  }
  return (
    <Column flex={1}>
      <FormNumberField
        control={control}
        name={name}
        label={label}
        unit={unit}
        autoFocus={isAdded}
      />
    </Column>
  );
}

export function OptionalMeasurementFields({ control }: { control: WeighInControl }): ReactNode {
  const { units } = useFormatter();
  return (
    <Row gap="sm" align="flex-end" justify="center">
      <OptionalField control={control} name="waist" label="Waist" unit={units.length} />
      <OptionalField control={control} name="bodyFat" label="Body fat" unit={UNITS.percent} />
    </Row>
  );
}
