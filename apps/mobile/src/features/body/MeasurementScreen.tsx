import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { Metric } from '../../components/Metric';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { useFormatter } from '../../formatting/FormatterContext';
import { getMeasurementType, type MeasurementName } from './measurements';
import { MeasurementSection } from './MeasurementSection';
import { useLatestMeasurements } from './useLatestMeasurements';

const RECENT_MEASUREMENT_COUNT = 5;

export function MeasurementScreen({
  route,
}: StaticScreenProps<{ name: MeasurementName }>): ReactNode {
  const { name } = route.params;
  const navigation = useNavigation();
  const { units, formatQuantity, formatRelativeDate } = useFormatter();
  const { label, column, unit } = getMeasurementType(name, units);
  const recentMeasurements = useLatestMeasurements(column, RECENT_MEASUREMENT_COUNT);
  const [latest] = recentMeasurements;

  return (
    <Screen
      header={<NavigationBar title={label} />}
      footer={
        <Button
          icon={Plus}
          label="Add measurement"
          onPress={() => navigation.navigate('WeighIn', { focusedField: name })}
        />
      }
    >
      {latest ? (
        <>
          <MeasurementSection name={name} latest={latest} />
          <SectionHeader
            title="Recent"
            trailing={
              <TextButton label="See all" onPress={() => navigation.navigate('WeighInHistory')} />
            }
          />
          <ListCard>
            {recentMeasurements.map(({ metricId, date, value }) => (
              <ListRow
                key={metricId}
                title={formatRelativeDate(date)}
                trailing={
                  <Metric variant="bodyStrong">
                    {formatQuantity(value, unit, { fractionDigits: 1 })}
                  </Metric>
                }
                onPress={() => navigation.navigate('WeighIn', { metricId })}
              />
            ))}
          </ListCard>
        </>
      ) : (
        <EmptyState
          icon={Ruler}
          tone="body"
          title="No measurements yet"
          message="One a week is enough to see a change."
        />
      )}
    </Screen>
  );
}
