import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { AdaptiveRow, Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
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
      <AdaptiveRow gap="sm">
        <Row flex={1} gap="md">
          <ExerciseThumbnail exercise={exercise} />
          <Column flex={1}>
            <Text variant="bodyStrong">{exercise.name}</Text>
            {stepCount > 0 && (
              <Text variant="footnote" color="textSecondary">
                {formatCount(stepCount, 'step')}
              </Text>
            )}
          </Column>
        </Row>
        <Button
          variant="secondary"
          size="medium"
          icon={Play}
          isIconFilled
          label="Show how"
          onPress={() => navigation.navigate('ExerciseGuide', { exerciseId })}
        />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});
