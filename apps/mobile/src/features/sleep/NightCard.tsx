import { useNavigation } from '@react-navigation/native';
import type { SleepNight } from '@workout-meal-log/domain/sleep';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { useFormatter } from '../../formatting/FormatterContext';
import { describeSource } from './describeNight';

export function NightCard({ night }: { night: SleepNight }): ReactNode {
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={Moon} tone="sleep" />}
        title={`${formatTime(night.start)} – ${formatTime(night.end)}`}
        subtitle={describeSource(night)}
        value="Edit"
        onPress={() => navigation.navigate('SleepEntry', { nightId: night.id })}
      />
    </ListCard>
  );
}
