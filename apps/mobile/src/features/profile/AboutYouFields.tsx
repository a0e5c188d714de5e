import { SEXES } from '@workout-meal-log/domain/profile';
import { UNITS } from '@workout-meal-log/domain/units';
import Mars from 'lucide-react-native/icons/mars';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '../../components/Card';
import { ErrorMessage } from '../../components/ErrorMessage';
import { FormNumberField } from '../../components/form/FormFields';
import { OptionCard } from '../../components/form/OptionCard';
import { Column, Row } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { usesFeetAndInches, YEAR_UNIT } from './aboutYouForm';
import { SEX_LABELS } from './profileText';
import type { AboutYouForm } from './useAboutYouForm';

const SEX_ICONS = { male: Mars, female: Venus };

type FieldProps = Pick<AboutYouForm, 'control'>;

function HeightField({ control }: FieldProps): ReactNode {
  const { units } = useFormatter();
  if (!usesFeetAndInches(units)) {
    return <FormNumberField control={control} name="height" label="Height" unit={units.length} />;
  }
  return (
    <Row gap="sm" align="flex-start">
      <Column flex={1}>
        <FormNumberField control={control} name="height" label="Height" unit={UNITS.foot} />
      </Column>
      <Column flex={1}>
        <FormNumberField control={control} name="heightInches" label="Inches" unit={UNITS.inch} />
      </Column>
    </Row>
  );
}

export function AboutYouFields({
  control,
  weightLabel,
}: FieldProps & { weightLabel: string }): ReactNode {
  const { units } = useFormatter();
  const { field: sexField, fieldState: sexState } = useController({ control, name: 'sex' });
  return (
    <>
      <Row role="radiogroup" aria-label="Sex" gap="sm">
        {SEXES.map((sex) => (
          <OptionCard
            key={sex}
            label={SEX_LABELS[sex]}
            icon={SEX_ICONS[sex]}
            isSelected={sex === sexField.value}
            onPress={() => sexField.onChange(sex)}
          />
        ))}
      </Row>
      <ErrorMessage message={sexState.error?.message} />
      <Card>
        <Column gap="lg">
          <FormNumberField control={control} name="birthYear" label="Birth year" unit={YEAR_UNIT} />
          <HeightField control={control} />
          <FormNumberField
            control={control}
            name="weight"
            label={weightLabel}
            unit={units.weight}
          />
        </Column>
      </Card>
    </>
  );
}
