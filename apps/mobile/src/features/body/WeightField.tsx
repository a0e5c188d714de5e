import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { ErrorMessage } from '../../components/ErrorMessage';
import { InlineNumberInput } from '../../components/form/InlineNumberInput';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { applyOpacity } from '../../theme/colors';
import { opacity } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatBodyWeight } from './describeBodyMetric';
import { useLatestTrend } from './useLatestTrend';
import type { WeighInControl } from './useWeighInForm';

function LastWeighInHint(): ReactNode {
  const formatter = useFormatter();
  const lastWeighIn = useLatestTrend().at(-1);
  if (!lastWeighIn) return null;
  return (
    <Text variant="footnote" color="textSecondary">
      {formatter.formatRelativeDate(lastWeighIn.date)}{' '}
      {formatBodyWeight(lastWeighIn.weightKg, formatter)}
    </Text>
  );
}

interface WeightFieldProps {
  control: WeighInControl;
  isNew: boolean;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function WeightField({ control, isNew, autoFocus, onSubmit }: WeightFieldProps): ReactNode {
  const colors = useColors();
  const { units } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'weight' });
  // iOS lightens the highlight by itself. Android draws it as given.
  const selectionColor =
    Platform.OS === 'android' ? applyOpacity(colors.body, opacity.ringTrack) : colors.body;
  return (
    <Column gap="xs" align="center">
      <Row gap="xs" align="baseline">
        <InlineNumberInput
          aria-label="Weight"
          variant="timer"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => onSubmit()}
          selectionColor={selectionColor}
          cursorColor={colors.body}
          selectionHandleColor={colors.body}
          autoFocus={autoFocus}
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
