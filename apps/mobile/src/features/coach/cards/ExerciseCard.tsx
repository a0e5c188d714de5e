import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/list/ListRow';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { ExerciseThumbnail } from '../../exerciseAnimation';
import { useExercises } from '../../exercises';

export function ExerciseCard({ exerciseId }: { exerciseId: string }): ReactNode {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const exercise = useExercises().getExercise(exerciseId);
  const stepCount = exercise.steps.length;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<ExerciseThumbnail exercise={exercise} />}
        title={exercise.name}
        subtitle={stepCount > 0 ? formatCount(stepCount, 'step') : undefined}
        trailing={
          <Button
            variant="secondary"
            size="medium"
            icon={Play}
            isIconFilled
            label="Show how"
            onPress={() => navigation.navigate('ExerciseGuide', { exerciseId })}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
