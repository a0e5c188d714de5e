import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedLogQuery } from '../../../account/usePagedLogQuery';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { EQUIPMENT_LABELS } from '../../../components/exerciseLabels';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/screen/ListScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { readExerciseHistoryPage } from '../../records';
import { ExerciseChartCard } from './ExerciseChartCard';
import { ExerciseHistoryCard } from './ExerciseHistoryCard';
import { ExerciseIntro } from './ExerciseIntro';
import { ExerciseRecordsCard } from './ExerciseRecordsCard';

function ExerciseNavigationBar({ exercise }: { exercise: Exercise }): ReactNode {
  const navigation = useNavigation();
  const { id: exerciseId, name, category, equipment, origin } = exercise;
  const subtitle =
    category === 'strength' ? EQUIPMENT_LABELS[equipment] : WORKOUT_TYPE_LABELS[category];
  const editButton = (
    <IconButton
      icon={Pencil}
      accessibilityLabel="Edit exercise"
      onPress={() => navigation.navigate('CustomExercise', { exerciseId })}
    />
  );
  const trailing = origin === 'custom' ? editButton : undefined;
  // The bar's own title has one line, and variants of an exercise differ at the end of their names.
  return (
    <NavigationBar trailing={trailing}>
      <Text role="heading" variant="headline" align="center" numberOfLines={3}>
        {name}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {subtitle}
      </Text>
    </NavigationBar>
  );
}

export function ExerciseDetailScreen({
  route,
}: StaticScreenProps<{ exerciseId: string }>): ReactNode {
  const { exerciseId } = route.params;
  const exercise = useExercises().getExercise(exerciseId);
  const { items: entries, loadNextPage } = usePagedLogQuery({
    key: ['exerciseHistory', exerciseId],
    dependsOn: ['workout'],
    readPage: (database, page) => readExerciseHistoryPage(database, exerciseId, page),
  });

  return (
    <ListScreen
      header={<ExerciseNavigationBar exercise={exercise} />}
      ListHeaderComponent={
        <Column gap="cardGap" style={styles.item}>
          <ExerciseIntro exercise={exercise} />
          <ExerciseRecordsCard exerciseId={exerciseId} />
          {entries.length > 0 && (
            <>
              <ExerciseChartCard exercise={exercise} />
              <SectionHeader title="History" />
            </>
          )}
        </Column>
      }
      ListEmptyComponent={
        <Card>
          <EmptyState
            title="No sets yet"
            message="Do this exercise in a workout to see your records and progress here."
          />
        </Card>
      }
      data={entries}
      keyExtractor={(entry) => entry.id}
      onEndReached={loadNextPage}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ExerciseHistoryCard exercise={exercise} entry={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.cardGap } });
