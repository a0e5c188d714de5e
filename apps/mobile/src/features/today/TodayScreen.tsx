import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLogQuery } from '../../account/useLogQuery';
import { Button } from '../../components/Button';
import { Card, CardPair } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LargeTitleHeader } from '../../components/screen/LargeTitleHeader';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { WeightTrendCard } from '../body';
import { AdjustmentBanner } from '../calories';
import { CaloriesCard } from '../food';
import { TodayTrainingCard } from '../plan';
import { ProfileButton } from '../profile';
import { LastNightCard } from '../sleep';
import { SyncBanner } from '../syncStatus';
import { QuickAddButtons } from './QuickAddButtons';
import { ENTRY_ENTITIES, hasAnyEntry } from './todayQueries';

function NothingLoggedCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card style={styles.emptyCard}>
      <EmptyState
        title="Nothing logged yet"
        message="Start with your last meal. A sentence like “two eggs and toast” is enough."
      />
      <Button label="Log your first meal" onPress={() => navigation.navigate('AddFood')} />
      <Button
        variant="text"
        size="medium"
        label="Plan a week with the coach"
        onPress={() => navigation.navigate('Tabs', { screen: 'Coach' })}
      />
    </Card>
  );
}

export function TodayScreen(): ReactNode {
  const { today, formatDate } = useFormatter();
  const hasEntries = useLogQuery({
    key: ['hasAnyEntry'],
    dependsOn: [...ENTRY_ENTITIES],
    read: hasAnyEntry,
  });

  return (
    <Screen
      header={
        <LargeTitleHeader
          title="Today"
          overline={formatDate(today, 'long')}
          trailing={<ProfileButton />}
        />
      }
      footer={<QuickAddButtons />}
    >
      <SyncBanner />
      <AdjustmentBanner />
      <CaloriesCard />
      <CardPair>
        <LastNightCard />
        <WeightTrendCard />
      </CardPair>
      {hasEntries ? <TodayTrainingCard /> : <NothingLoggedCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyCard: { flexGrow: 1, gap: spacing.sm } });
