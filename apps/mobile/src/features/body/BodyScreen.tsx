import { useNavigation } from '@react-navigation/native';
import { summarizeTrend } from '@workout-meal-log/domain/body';
import { noop } from 'es-toolkit';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactNode, useMemo } from 'react';

import { useProfile } from '../../account/useProfile';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../formatting/FormatterContext';
import { WeightChart } from './chart/WeightChart';
import { LatestMeasurementsCard } from './LatestMeasurementsCard';
import { useLatestTrend } from './useLatestTrend';
import { WeightSection } from './WeightSection';

const EMPTY_CHART_HEIGHT = 184;

function EmptyWeightSection(): ReactNode {
  const { startWeightKg } = useProfile();
  return (
    <>
      <Card>
        <WeightChart
          segments={[]}
          projection={[]}
          fallbackWeightKg={startWeightKg}
          height={EMPTY_CHART_HEIGHT}
          selectedDate={null}
          onSelectDate={noop}
        />
      </Card>
      <EmptyState
        icon={Weight}
        tone="body"
        title="See your weight trend"
        message="Weigh yourself a few mornings a week. The trend evens out daily swings."
      />
    </>
  );
}

export function BodyScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = useFormatter();
  const trend = useLatestTrend();
  const summary = useMemo(() => summarizeTrend(trend, today), [trend, today]);
  return (
    <Screen
      header={
        <NavigationBar
          title="Body"
          trailing={
            <IconButton
              icon={List}
              accessibilityLabel="All weigh-ins"
              onPress={() => navigation.navigate('WeighInHistory')}
            />
          }
        />
      }
      footer={
        <Button icon={Plus} label="Add weigh-in" onPress={() => navigation.navigate('WeighIn')} />
      }
    >
      {summary.lastPoint ? (
        <WeightSection summary={summary} lastPoint={summary.lastPoint} />
      ) : (
        <EmptyWeightSection />
      )}
      <LatestMeasurementsCard />
    </Screen>
  );
}
