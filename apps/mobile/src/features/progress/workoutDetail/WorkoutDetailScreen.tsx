import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Workout } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';

import { useAccount } from '../../../account/AccountContext';
import { useCommit } from '../../../account/useCommit';
import { useRow } from '../../../account/useLogQuery';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { draftWorkoutDeletion } from '../../workouts';
import { DeletedWorkoutScreen } from './DeletedWorkoutScreen';
import { MapScreenLayout } from './MapScreenLayout';
import { WorkoutMenu } from './WorkoutMenu';
import { WorkoutSections } from './WorkoutSections';

function WorkoutDetail({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { database } = useAccount().log;
  const { commit, commitError } = useCommit();
  const samples = useRow('workoutSamples', workout.id);

  function deleteWorkout(): void {
    const drafts = draftWorkoutDeletion(database, workout);
    if (commit(drafts, { confirmation: 'Workout deleted' })) closeScreen();
  }

  const header = (
    <NavigationBar trailing={<WorkoutMenu workout={workout} onDelete={deleteWorkout} />} />
  );
  const content = (
    <>
      <ErrorMessage message={commitError} />
      <WorkoutSections workout={workout} samples={samples} />
    </>
  );
  if (!samples || samples.route.length < 2) return <Screen header={header}>{content}</Screen>;

  return (
    <MapScreenLayout
      header={header}
      route={samples.route}
      onPressMap={() => navigation.navigate('WorkoutRoute', { workoutId: workout.id })}
    >
      {content}
    </MapScreenLayout>
  );
}

export function WorkoutDetailScreen({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const workout = useRow('workout', route.params.workoutId);
  return workout ? <WorkoutDetail workout={workout} /> : <DeletedWorkoutScreen />;
}
