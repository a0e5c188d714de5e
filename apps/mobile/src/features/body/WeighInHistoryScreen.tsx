import { useNavigation } from '@react-navigation/native';
import type { BodyMetric } from '@workout-meal-log/domain/body';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { usePagedLogQuery } from '../../account/usePagedLogQuery';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCardItem } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { Metric } from '../../components/Metric';
import { ListScreen } from '../../components/screen/ListScreen';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { useFormatter } from '../../formatting/FormatterContext';
import { readBodyMetricPage } from './bodyQueries';
import { describeOptionalMeasurements, formatBodyWeight } from './describeBodyMetric';

function BodyMetricRow({ metric }: { metric: BodyMetric }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const details = [
    formatter.formatTime(metric.measuredAt),
    ...describeOptionalMeasurements(metric, formatter),
  ];
  return (
    <ListRow
      title={formatter.formatRelativeDate(metric.date)}
      subtitle={details.join(' · ')}
      trailing={
        metric.weightKg !== null && (
          <Metric variant="bodyStrong">{formatBodyWeight(metric.weightKg, formatter)}</Metric>
        )
      }
      onPress={() => navigation.navigate('WeighIn', { metricId: metric.id })}
    />
  );
}

export function WeighInHistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const { items: metrics, loadNextPage } = usePagedLogQuery({
    key: ['bodyMetrics'],
    dependsOn: ['bodyMetric'],
    readPage: readBodyMetricPage,
  });

  return (
    <ListScreen
      header={<NavigationBar title="Weigh-ins" />}
      footer={
        <Button icon={Plus} label="Add weigh-in" onPress={() => navigation.navigate('WeighIn')} />
      }
      data={metrics}
      keyExtractor={(metric) => metric.id}
      onEndReached={loadNextPage}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === metrics.length - 1}>
          <BodyMetricRow metric={item} />
        </ListCardItem>
      )}
      emptyState={
        <EmptyState
          icon={Weight}
          tone="body"
          title="No weigh-ins yet"
          message="Weigh yourself a few mornings a week. The trend evens out daily swings."
        />
      }
    />
  );
}
