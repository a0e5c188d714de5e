import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLogQuery } from '../../../account/useLogQuery';
import { usePagedLogQuery } from '../../../account/usePagedLogQuery';
import { ListCardItem } from '../../../components/list/ListCard';
import { LargeTitleHeader } from '../../../components/screen/LargeTitleHeader';
import { ListScreen } from '../../../components/screen/ListScreen';
import { Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { WorkoutRow } from '../../workouts';
import { readHistoryPage, readWorkoutTotals } from '../progressQueries';
import { EmptyHistoryCard } from './EmptyHistoryCard';
import { ExerciseLookupButton } from './ExerciseLookupButton';
import { HistoryHeader } from './HistoryHeader';
import { LatestRecords } from './LatestRecords';
import { countRecentWorkouts, getChartRange, RECENT_WEEK_COUNT } from './trainingWeeks';
import { TrendButtons } from './TrendButtons';
import { WeeklyTrainingCard } from './WeeklyTrainingCard';

export function ProgressScreen(): ReactNode {
  const { today, formatCount } = useFormatter();
  const [selectedType, setSelectedType] = useState<WorkoutType | null>(null);
  const chartWorkouts = useLogQuery({
    key: ['workoutTotals', today],
    dependsOn: ['workout'],
    read: (database) => readWorkoutTotals(database, getChartRange(today)),
  });
  const { items: workouts, loadNextPage } = usePagedLogQuery({
    key: ['workoutHistory', selectedType],
    dependsOn: ['workout'],
    readPage: (database, page) => readHistoryPage(database, selectedType, page),
  });
  const recentCount = countRecentWorkouts(chartWorkouts, today);
  const overline = `${formatCount(recentCount, 'workout')} in ${RECENT_WEEK_COUNT} weeks`;

  return (
    <ListScreen
      header={<LargeTitleHeader title="Progress" overline={overline} />}
      ListHeaderComponent={
        <Column gap="cardGap" style={styles.overview}>
          <ExerciseLookupButton />
          <WeeklyTrainingCard workouts={chartWorkouts} />
          <TrendButtons />
          <LatestRecords />
          {(workouts.length > 0 || selectedType !== null) && (
            <HistoryHeader selectedType={selectedType} onSelectType={setSelectedType} />
          )}
        </Column>
      }
      ListEmptyComponent={<EmptyHistoryCard isFiltered={selectedType !== null} />}
      data={workouts}
      keyExtractor={(workout) => workout.id}
      onEndReached={loadNextPage}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === workouts.length - 1}>
          <WorkoutRow workout={item} />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: spacing.cardGap } });
