import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { Metric } from '../../components/Metric';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { formatBodyWeight } from './describeBodyMetric';
import { getMeasurementType, type MeasurementName } from './measurements';
import { useLatestMeasurements } from './useLatestMeasurements';

// Aligns the dates of all rows.
const MIN_VALUE_WIDTH = 62;

function DatedValue({ date, value }: { date: LocalDate; value: string }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  return (
    <Row gap="sm" align="baseline">
      <Text variant="footnote" color="textSecondary">
        {formatRelativeDate(date)}
      </Text>
      <Metric variant="bodyStrong" align="right" style={{ minWidth: MIN_VALUE_WIDTH }}>
        {value}
      </Metric>
    </Row>
  );
}

function MeasurementRow({ name }: { name: MeasurementName }): ReactNode {
  const navigation = useNavigation();
  const { units, formatQuantity } = useFormatter();
  const { label, column, unit } = getMeasurementType(name, units);
  const [latest] = useLatestMeasurements(column, 1);
  if (!latest) {
    return (
      <ListRow
        title={label}
        value="Add"
        onPress={() => navigation.navigate('WeighIn', { focusedField: name })}
      />
    );
  }
  return (
    <ListRow
      title={label}
      trailing={
        <DatedValue
          date={latest.date}
          value={formatQuantity(latest.value, unit, { fractionDigits: 1 })}
        />
      }
      onPress={() => navigation.navigate('BodyMeasurement', { name })}
    />
  );
}

export function LatestMeasurementsCard(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [weighIn] = useLatestMeasurements('weightKg', 1);
  return (
    <ListCard>
      {weighIn && (
        <ListRow
          title="Last weigh-in"
          trailing={
            <DatedValue date={weighIn.date} value={formatBodyWeight(weighIn.value, formatter)} />
          }
          onPress={() => navigation.navigate('WeighIn', { metricId: weighIn.metricId })}
        />
      )}
      <MeasurementRow name="waist" />
      <MeasurementRow name="bodyFat" />
    </ListCard>
  );
}
