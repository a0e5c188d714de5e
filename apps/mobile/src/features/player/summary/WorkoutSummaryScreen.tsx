import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLogQuery, useRow } from '../../../account/useLogQuery';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Column, Row } from '../../../components/Stack';
import { WorkoutAdjustment } from '../../proposals';
import { readNewRecords, RECORD_DEPENDENCIES } from '../../records';
import { ExerciseResults } from './ExerciseResults';
import { FurtherRecords } from './FurtherRecords';
import { RouteCard } from './RouteCard';
import { RecordHero, SavedHero } from './SummaryHero';
import { TotalsCard } from './TotalsCard';

export function WorkoutSummaryScreen({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const { workoutId } = route.params;
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const workout = useRow('workout', workoutId);
  const records = useLogQuery({
    key: ['summaryRecords', workoutId],
    dependsOn: RECORD_DEPENDENCIES,
    read: (database) => readNewRecords(database, workoutId),
  });
  const [mainRecord, ...furtherRecords] = records;
  const doneButton = <Button label="Done" onPress={closeScreen} />;

  if (!workout) {
    return (
      <Screen footer={doneButton}>
        <EmptyState
          title="This workout was deleted"
          message="You can restore it from the activity log."
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <Row gap="sm">
          <Button
            variant="secondary"
            label="Details"
            onPress={() =>
              navigation.dispatch(StackActions.replace('WorkoutDetail', { workoutId }))
            }
          />
          <Column flex={1}>{doneButton}</Column>
        </Row>
      }
    >
      {mainRecord ? <RecordHero record={mainRecord} /> : <SavedHero workout={workout} />}
      <TotalsCard workout={workout} />
      {furtherRecords.length > 0 && <FurtherRecords records={furtherRecords} />}
      <RouteCard workoutId={workoutId} />
      {workout.distanceM === null && <ExerciseResults sets={workout.sets} records={records} />}
      <WorkoutAdjustment workout={workout} />
    </Screen>
  );
}
