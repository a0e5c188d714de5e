import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { hasSleepStages, type SleepNight } from '@workout-meal-log/domain/sleep';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLogQuery } from '../../account/useLogQuery';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useFontScale } from '../../components/largeText';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';
import { ConnectHealthButton, useCanReceiveSleep, useHealthStatus } from '../health';
import { AdjacentDays } from './AdjacentDays';
import { NightCard } from './NightCard';
import { NightPickerButton } from './NightPickerButton';
import { EmptySleepChart, SleepChart } from './SleepChart';
import { SleepHeadline } from './SleepHeadline';
import { readNightsInRange } from './sleepQueries';
import { SleepStages } from './SleepStages';
import { getSleepWeek } from './sleepWeek';
import { SleepWeekPager } from './SleepWeekPager';
import { useLatestNight, useNight } from './useNight';

// In a shorter window or with larger text, the chart would push the explanation behind the buttons.
const MIN_EMPTY_CHART_WINDOW_HEIGHT = 740;

interface AddNightButtonProps {
  date: LocalDate;
  variant?: 'primary' | 'secondary';
}

function AddNightButton({ date, variant }: AddNightButtonProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useFormatter();
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={date === today ? 'Add last night' : 'Add this night'}
      onPress={() => navigation.navigate('SleepEntry', { date })}
    />
  );
}

function EmptySleepScreen(): ReactNode {
  const { today } = useFormatter();
  const { healthStore } = useServices();
  const hasHealthStore = useHealthStatus() !== 'unavailable';
  const hasRoomForChart =
    useWindowDimensions().height >= MIN_EMPTY_CHART_WINDOW_HEIGHT * useFontScale();
  return (
    <Screen
      header={<NavigationBar title="Sleep" />}
      footer={
        <>
          <ConnectHealthButton />
          <AddNightButton date={today} variant={hasHealthStore ? 'secondary' : 'primary'} />
        </>
      }
    >
      {hasRoomForChart && (
        <Card>
          <EmptySleepChart week={getSleepWeek(today, today)} />
        </Card>
      )}
      <EmptyState
        icon={Moon}
        tone="sleep"
        title="See sleep beside your training"
        message={
          hasHealthStore
            ? `Sleep comes from ${healthStore.name}, whichever watch or ring recorded it. Everything else works without it.`
            : 'Add when you went to bed and woke up. Each night appears with the workouts and meals around it.'
        }
      />
    </Screen>
  );
}

function NightDetails({ night }: { night: SleepNight | undefined }): ReactNode {
  if (!night) {
    return (
      <EmptyState
        title="Remember this night?"
        message="Add when you went to bed and woke up. Until then it is left out of your average."
      />
    );
  }
  return (
    <>
      <NightCard night={night} />
      <AdjacentDays night={night} />
    </>
  );
}

export function SleepScreen(): ReactNode {
  const { today } = useFormatter();
  const latestNight = useLatestNight();
  const lastNight = useNight(today);
  const canReceiveSleep = useCanReceiveSleep();
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const selectedDate = pickedDate ?? latestNight?.date ?? today;
  const week = getSleepWeek(selectedDate, today);
  const nights = useLogQuery({
    key: ['nights', week],
    dependsOn: ['sleepNight'],
    read: (database) => readNightsInRange(database, week),
  });
  if (!latestNight) return <EmptySleepScreen />;

  const night = nights.find(({ date }) => date === selectedDate);
  const selection = { week, selectedDate, onSelectDate: setPickedDate };
  return (
    <Screen
      header={
        <NavigationBar
          title="Sleep"
          trailing={<NightPickerButton value={selectedDate} onChange={setPickedDate} />}
        />
      }
      footer={
        night && lastNight ? undefined : <AddNightButton date={night ? today : selectedDate} />
      }
    >
      <SleepHeadline wakeDate={selectedDate} night={night} weekNights={nights} />
      <Card>
        <SleepWeekPager {...selection} />
        <SleepChart {...selection} nights={nights} />
        {night && hasSleepStages(night) && <SleepStages night={night} />}
      </Card>
      <NightDetails night={night} />
      {!canReceiveSleep && <ConnectHealthButton variant="secondary" />}
    </Screen>
  );
}
