import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLogQuery } from '../../../account/useLogQuery';
import { ListCard } from '../../../components/list/ListCard';
import { useFormatter } from '../../../formatting/FormatterContext';
import { readExerciseRecords, RECORD_DEPENDENCIES, RECORD_METRIC_LABELS } from '../../records';
import { RecordRow } from '../RecordRow';

export function ExerciseRecordsCard({ exerciseId }: { exerciseId: string }): ReactNode {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const records = useLogQuery({
    key: ['exerciseRecords', exerciseId],
    dependsOn: RECORD_DEPENDENCIES,
    read: (database) => readExerciseRecords(database, exerciseId),
  });
  if (records.length === 0) return null;

  return (
    <ListCard>
      {records.map((record) => (
        <RecordRow
          key={record.metric}
          record={record}
          title={RECORD_METRIC_LABELS[record.metric]}
          subtitle={formatRelativeDate(record.date)}
          onPress={() => navigation.navigate('WorkoutDetail', { workoutId: record.workoutId })}
        />
      ))}
    </ListCard>
  );
}
