import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useLogQuery } from '../../account/useLogQuery';
import { ErrorMessage } from '../../components/ErrorMessage';
import { InlineNumberInput } from '../../components/form/InlineNumberInput';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { useColors } from '../../theme/useColors';
import { readLatestWeighIns } from './bodyQueries';
import type { WeighInControl } from './useWeighInForm';

function LastWeighInHint(): ReactNode {
  const { today, formatRelativeDate, formatWeight } = useFormatter();
  const [lastWeighIn] = useLogQuery({
    key: ['lastWeighIn', today],
    dependsOn: ['bodyMetric'],
    read: (database) => readLatestWeighIns(database, today, 1),
  });
  if (!lastWeighIn) return null;
  return (
    <Text variant="footnote" color="textSecondary">
      {formatRelativeDate(lastWeighIn.date)} {formatWeight(lastWeighIn.weightKg)}
    </Text>
  );
}

interface WeightFieldProps {
  control: WeighInControl;
  isNew: boolean;
  onSubmit: () => void;
}

export function WeightField({ control, isNew, onSubmit }: WeightFieldProps): ReactNode {
  const colors = useColors();
  const { units } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'weight' });
  return (
    <Column gap="xs" align="center">
      <Row gap="xs" align="baseline">
        <InlineNumberInput
          aria-label="Weight"
          variant="timer"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => onSubmit()}
          selectionColor={colors.body}
          autoFocus={isNew}
        />
        <Text variant="headline" color="textSecondary">
          {units.weight.symbol}
        </Text>
      </Row>
      {isNew && <LastWeighInHint />}
      <ErrorMessage message={fieldState.error?.message} />
    </Column>
  );
}
