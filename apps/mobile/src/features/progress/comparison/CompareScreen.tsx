import type { StaticScreenProps } from '@react-navigation/native';
import { compareWorkouts } from '@workout-meal-log/domain/coach';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { compact, sortBy, union, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRow } from '../../../account/useLogQuery';
import { useProfile } from '../../../account/useProfile';
import { DeletedScreen } from '../../../components/screen/DeletedScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { ComparisonTable } from './ComparisonTable';
import { ExerciseComparison } from './ExerciseComparison';
import { HeartRateComparison } from './HeartRateComparison';
import { SleepComparison } from './SleepComparison';
import { useSession } from './useSession';

interface ComparisonProps {
  earlierWorkout: Workout;
  laterWorkout: Workout;
  onSelect: (workoutIds: [string, string]) => void;
}

function Comparison({ earlierWorkout, laterWorkout, onSelect }: ComparisonProps): ReactNode {
  const { units } = useProfile();
  const { getExercise } = useExercises();
  const earlier = useSession(earlierWorkout);
  const later = useSession(laterWorkout);
  const { headline, sleepSummary } = compareWorkouts(earlier, later, { units, getExercise });
  const subtitle = uniq([earlierWorkout.title, laterWorkout.title]).join(' and ');
  const attribution = union(earlier.garminAttributions, later.garminAttributions).join(' and ');

  return (
    <Screen header={<NavigationBar title="Compare" subtitle={subtitle} />}>
      <Column gap="xs" style={styles.result}>
        <Text role="heading" variant="largeTitle">
          {headline}
        </Text>
        <Text color="textSecondary">{sleepSummary}</Text>
        {attribution !== '' && (
          <Text variant="footnote" color="textSecondary">
            Includes data from {attribution}
          </Text>
        )}
      </Column>
      <ComparisonTable earlier={earlier} later={later} onSelect={onSelect} />
      <HeartRateComparison earlier={earlier} later={later} />
      <SleepComparison earlier={earlier} later={later} />
      <ExerciseComparison earlier={earlier} later={later} />
    </Screen>
  );
}

/** `workoutIds` may be in either order. */
export function CompareScreen({
  route,
}: StaticScreenProps<{ workoutIds: [string, string] }>): ReactNode {
  const [[firstId, secondId], setWorkoutIds] = useState(route.params.workoutIds);
  const workouts = compact([useRow('workout', firstId), useRow('workout', secondId)]);
  const [earlierWorkout, laterWorkout] = sortBy(workouts, ['startedAt']);
  if (!earlierWorkout || !laterWorkout) return <DeletedScreen title="This workout was deleted" />;
  return (
    <Comparison
      earlierWorkout={earlierWorkout}
      laterWorkout={laterWorkout}
      onSelect={setWorkoutIds}
    />
  );
}

const styles = StyleSheet.create({ result: { paddingHorizontal: spacing.xs } });
