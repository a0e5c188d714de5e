import type { NewRecord } from '@workout-meal-log/domain/records';
import { groupSetsByExercise, isWorkingSet, type SetLog } from '@workout-meal-log/domain/workouts';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useExercises } from '../../exercises';
import { describeSets } from '../../workouts';

interface ExerciseResultsProps {
  sets: SetLog[];
  records: NewRecord[];
}

export function ExerciseResults({ sets, records }: ExerciseResultsProps): ReactNode {
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  const groups = groupSetsByExercise(sets.filter(isWorkingSet));
  if (groups.length === 0) return null;

  return (
    <ListCard>
      {groups.map((group) => {
        const exercise = getExercise(group.exerciseId);
        const hasRecord = records.some(({ exerciseId }) => exerciseId === exercise.id);
        const result = (
          <Row gap="sm" style={styles.result}>
            {hasRecord && (
              <Row accessible role="img" aria-label="New record">
                <Icon glyph={Trophy} size="small" color="record" />
              </Row>
            )}
            <Text color="textSecondary" style={styles.result}>
              {describeSets(group.sets, exercise, formatter)}
            </Text>
          </Row>
        );
        return <ListRow key={exercise.id} title={exercise.name} trailing={result} />;
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ result: { flexShrink: 1 } });
