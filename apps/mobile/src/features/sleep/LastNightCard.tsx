import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { ProportionBar } from '../../components/progress/ProportionBar';
import { SummaryCard } from '../../components/SummaryCard';
import { useFormatter } from '../../formatting/FormatterContext';
import { formatTimeAsleep, listSleepStages } from './describeNight';
import { useNight } from './useNight';

const STAGE_BAR_HEIGHT = 20;
const HEADER = { icon: Moon, tone: 'sleep', title: 'Sleep' } as const;

export function LastNightCard(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const night = useNight(formatter.today);

  if (!night) {
    return (
      <SummaryCard
        {...HEADER}
        caption="Add last night"
        onPress={() => navigation.navigate('SleepEntry')}
      />
    );
  }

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
