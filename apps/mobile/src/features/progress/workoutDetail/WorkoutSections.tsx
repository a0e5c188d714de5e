import { getCategoryKey, type NewRecord } from '@workout-meal-log/domain/records';
import {
  groupSetsByExercise,
  type Workout,
  type WorkoutSamples,
} from '@workout-meal-log/domain/workouts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { Card, CardHeader } from '../../../components/Card';
import { ListCard } from '../../../components/list/ListCard';
import { SectionFootnote } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useExercises } from '../../exercises';
import { describeRecordGain, describeRecordSubject, RECORD_METRIC_LABELS } from '../../records';
import { RecordRow } from '../RecordRow';
import { useNewRecords } from '../useRecords';
import { ExerciseSetsCard } from './ExerciseSetsCard';
import { HeartRateCard } from './HeartRateCard';
import { NoDetailsCard } from './NoDetailsCard';
import { SplitsCard } from './SplitsCard';
import { WorkoutOverview } from './WorkoutOverview';

function NotesCard({ notes }: { notes: string }): ReactNode {
  return (
    <Card>
      <Column gap="sm">
        <CardHeader icon={NotebookPen} title="Notes" />
        <Text selectable>{notes}</Text>
      </Column>
    </Card>
  );
}

function NewRecordsCard({ records }: { records: NewRecord[] }): ReactNode {
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  return (
    <ListCard>
      {records.map((record) => (
        <RecordRow
          key={getCategoryKey(record)}
          record={record}
          title={describeRecordSubject(record, getExercise)}
          subtitle={`${RECORD_METRIC_LABELS[record.metric]} · ${describeRecordGain(record, formatter)}`}
        />
      ))}
    </ListCard>
  );
}

interface WorkoutSectionsProps {
  workout: Workout;
  samples: WorkoutSamples | null;
}

export function WorkoutSections({ workout, samples }: WorkoutSectionsProps): ReactNode {
  const newRecords = useNewRecords(workout.id);
  const otherDeviceName = samples?.sourceName === workout.sourceName ? null : samples?.sourceName;
  const hasSeries = samples !== null && samples.route.length + samples.heartRates.length > 0;
  return (
    <>
      <WorkoutOverview workout={workout} newRecords={newRecords} />
      {hasSeries && otherDeviceName && (
        <SectionFootnote>Includes data from {otherDeviceName}</SectionFootnote>
      )}
      {workout.notes !== '' && <NotesCard notes={workout.notes} />}
      {samples && samples.heartRates.length > 0 && <HeartRateCard samples={samples.heartRates} />}
      {samples && <SplitsCard route={samples.route} workoutType={workout.type} />}
      {newRecords.length > 0 && <NewRecordsCard records={newRecords} />}
      {groupSetsByExercise(workout.sets).map((group) => (
        <ExerciseSetsCard key={group.exerciseId} {...group} newRecords={newRecords} />
      ))}
      {!hasSeries && workout.sets.length === 0 && <NoDetailsCard workoutId={workout.id} />}
    </>
  );
}
