import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/form/FormFields';
import { AdaptiveRow, Column } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { getMeasurementType, type MeasurementName } from './measurements';
import type { WeighInControl } from './useWeighInForm';

interface OptionalMeasurementFieldsProps {
  control: WeighInControl;
  focusedField?: MeasurementName;
}

interface OptionalFieldProps extends OptionalMeasurementFieldsProps {
  name: MeasurementName;
}

/** A button that turns into a field. A field that has a saved value or the focus starts open. */
function OptionalField({ control, name, focusedField }: OptionalFieldProps): ReactNode {
  const { label, unit } = getMeasurementType(name, useFormatter().units);
  const hasSavedValue = Boolean(useFormState({ control }).defaultValues?.[name]);
  const [isAdded, setIsAdded] = useState(name === focusedField);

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

export function OptionalMeasurementFields(props: OptionalMeasurementFieldsProps): ReactNode {
  return (
    <AdaptiveRow gap="sm" align="flex-end" justify="center">
      <OptionalField {...props} name="waist" />
      <OptionalField {...props} name="bodyFat" />
    </AdaptiveRow>
  );
}
