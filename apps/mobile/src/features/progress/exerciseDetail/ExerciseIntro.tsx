import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { MUSCLE_LABELS } from '../../../components/exerciseLabels';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { ExerciseAnimation } from '../../exerciseAnimation';

const ANIMATION_HEIGHT = 204;

/** The animation and the muscles, where the exercise has them. */
export function ExerciseIntro({ exercise }: { exercise: Exercise }): ReactNode {
  const { animationId, primaryMuscles, secondaryMuscles } = exercise;
  const muscles = [...primaryMuscles, ...secondaryMuscles];
  return (
    <>
      {animationId !== null && <ExerciseAnimation exercise={exercise} height={ANIMATION_HEIGHT} />}
      {muscles.length > 0 && (
        <Row gap="sm" style={styles.muscles}>
          {muscles.map((muscle) => (
            <Badge
              key={muscle}
              label={MUSCLE_LABELS[muscle]}
              tone={primaryMuscles.includes(muscle) ? 'training' : 'neutral'}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  muscles: { flexWrap: 'wrap', paddingHorizontal: spacing.xs },
});
