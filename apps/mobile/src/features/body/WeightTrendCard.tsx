import { useNavigation } from '@react-navigation/native';
import { summarizeTrend } from '@workout-meal-log/domain/body';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { Sparkline } from '../../components/progress/Sparkline';
import { SummaryCard } from '../../components/SummaryCard';
import { useFormatter } from '../../formatting/FormatterContext';
import { useLatestTrend } from './useLatestTrend';

const SPARKLINE_POINT_COUNT = 28;
const SPARKLINE_MIN_SPAN_KG = 1.5;
const HEADER = { icon: Weight, tone: 'body', title: 'Weight trend' } as const;

export function WeightTrendCard(): ReactNode {
  const navigation = useNavigation();
  const { today, formatWeight, formatRelativeDate } = useFormatter();
  const trend = useLatestTrend();
  const { lastPoint, rateKgPerWeek } = summarizeTrend(trend, today);

  if (!lastPoint) {
    return (
      <SummaryCard
        {...HEADER}
        caption="Add a weigh-in"
        onPress={() => navigation.navigate('WeighIn')}
      />
    );
  }

  const caption =
    rateKgPerWeek === null
      ? formatRelativeDate(lastPoint.date)
      : `${formatWeight(rateKgPerWeek, { fractionDigits: 2, isSigned: true })} a week`;
  const trendValuesKg = trend.slice(-SPARKLINE_POINT_COUNT).map(({ trendKg }) => trendKg);

  return (
    <SummaryCard
      {...HEADER}
      value={formatWeight(lastPoint.trendKg, { fractionDigits: 1 })}
      caption={caption}
      onPress={() => navigation.navigate('Body')}
    >
      {trend.length > 1 && (
        <Sparkline values={trendValuesKg} minSpan={SPARKLINE_MIN_SPAN_KG} color="body" />
      )}
    </SummaryCard>
  );
}
