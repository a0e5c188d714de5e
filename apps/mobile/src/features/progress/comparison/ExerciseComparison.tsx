import { isWorkingSet, type SetLog } from '@workout-meal-log/domain/workouts';
import { uniq } from 'es-toolkit';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { CompactText } from '../../../components/largeText';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useExercises } from '../../exercises';
import { describeSet } from '../../workouts';
import type { SessionPair } from './useSession';

/** Lists the working sets of both sessions side by side. Renders nothing without any. */
export function ExerciseComparison({ earlier, later }: SessionPair): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  const earlierSets = earlier.workout.sets.filter(isWorkingSet);
  const laterSets = later.workout.sets.filter(isWorkingSet);
  const exerciseIds = uniq([...laterSets, ...earlierSets].map((set) => set.exerciseId));
  if (exerciseIds.length === 0) return null;

  function describeExerciseSets(sets: SetLog[], exerciseId: string): string {
    const lines = sets
      .filter((set) => set.exerciseId === exerciseId)
      .map((set) => describeSet(set, getExercise(exerciseId), formatter));
    return lines.length === 0 ? 'Not done' : lines.join('\n');
  }

  return (
    <CompactText>
      <Card style={styles.card}>
        <Row gap="sm" style={styles.header}>
          <Column style={styles.name}>
            <CardHeader icon={Dumbbell} tone="training" title="Exercises" />
          </Column>
          {[earlier, later].map(({ workout }) => (
            <Text key={workout.id} variant="footnote" color="textSecondary" style={styles.sets}>
              {formatter.formatDate(workout.date, 'short')}
            </Text>
          ))}
        </Row>
        {exerciseIds.map((exerciseId) => (
          <Row
            key={exerciseId}
            accessible
            gap="sm"
            align="flex-start"
            style={[styles.row, { borderColor: colors.separator }]}
          >
            <Text style={styles.name}>{getExercise(exerciseId).name}</Text>
            <Text color="textSecondary" style={styles.sets}>
              {describeExerciseSets(earlierSets, exerciseId)}
            </Text>
            <Text variant="bodyStrong" style={styles.sets}>
              {describeExerciseSets(laterSets, exerciseId)}
            </Text>
          </Row>
        ))}
      </Card>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  header: { paddingBottom: spacing.md },
  row: { borderTopWidth: 1, paddingVertical: spacing.md },
  name: { flex: 1.2 },
  sets: { flex: 1, textAlign: 'right' },
});
