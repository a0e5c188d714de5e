import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { ProportionBar } from '../../components/progress/ProportionBar';
import { SummaryCard } from '../../components/SummaryCard';
import { useFormatter } from '../../formatting/FormatterContext';
import { useHealthStatus } from '../health';
import { formatTimeAsleep, listSleepStages } from './describeNight';
import { useLatestNight, useNight } from './useNight';

const STAGE_BAR_HEIGHT = 20;
const HEADER = { icon: Moon, tone: 'sleep', title: 'Sleep' } as const;

/** Before the first night it opens Sleep, which offers both the health store and a manual entry. */
function MissingNightCard(): ReactNode {
  const navigation = useNavigation();
  const latestNight = useLatestNight();
  const hasHealthStore = useHealthStatus() !== 'unavailable';
  const action =
    hasHealthStore && !latestNight
      ? { caption: 'Connect health data', onPress: () => navigation.navigate('Sleep') }
      : { caption: 'Add last night', onPress: () => navigation.navigate('SleepEntry') };
  return <SummaryCard {...HEADER} {...action} />;
}

export function LastNightCard(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const night = useNight(formatter.today);

  if (!night) return <MissingNightCard />;

  const segments = listSleepStages(night).map(({ durationMin, color }) => ({
    value: durationMin,
    color,
  }));
  return (
    <SummaryCard
      {...HEADER}
      value={formatTimeAsleep(night, formatter)}
      caption="Last night"
      onPress={() => navigation.navigate('Sleep')}
    >
      <ProportionBar segments={segments} height={STAGE_BAR_HEIGHT} />
    </SummaryCard>
  );
}
