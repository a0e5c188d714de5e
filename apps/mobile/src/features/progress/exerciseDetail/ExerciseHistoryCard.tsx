import { useNavigation } from '@react-navigation/native';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { ReactNode } from 'react';

import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { useFormatter } from '../../../formatting/FormatterContext';
import type { ExerciseHistoryEntry } from '../../records';
import { SetList } from '../SetList';
import { useNewRecords } from '../useRecords';

interface ExerciseHistoryCardProps {
  exercise: Exercise;
  entry: ExerciseHistoryEntry;
}

export function ExerciseHistoryCard({ exercise, entry }: ExerciseHistoryCardProps): ReactNode {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const newRecords = useNewRecords(entry.id);
  return (
    <ListCard>
      <ListRow
        title={formatRelativeDate(entry.date)}
        subtitle={entry.title}
        onPress={() => navigation.navigate('WorkoutDetail', { workoutId: entry.id })}
      />
      <SetList exercise={exercise} sets={entry.sets} newRecords={newRecords} />
    </ListCard>
  );
}
