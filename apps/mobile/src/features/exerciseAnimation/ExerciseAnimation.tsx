import { useNavigation } from '@react-navigation/native';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { WORKOUT_TYPE_ICONS } from '../../components/workoutTypes';
import { spacing } from '../../theme/tokens';
import { FigureView } from './FigureView';
import type { FigureSpec } from './rendering/figureCache';
import { useFigureSpec } from './rendering/useFigureSpec';
import { usePlayback } from './usePlayback';

interface InlineFigureProps {
  exercise: Exercise;
  spec: FigureSpec;
  isHolding: boolean;
}

function InlineFigure({ exercise, spec, isHolding }: InlineFigureProps): ReactNode {
  const navigation = useNavigation();
  const playback = usePlayback(spec, { isHolding });
  return (
    <>
      <FigureView exerciseName={exercise.name} playback={playback} />
      {playback.isPaused && (
        <View style={styles.playIcon}>
          <Icon glyph={Play} size="small" color="textSecondary" isFilled />
        </View>
      )}
      <View style={styles.guideButton}>
        <IconButton
          variant="plain"
          icon={Maximize2}
          color="textSecondary"
          accessibilityLabel="Show full screen"
          onPress={() => navigation.navigate('ExerciseGuide', { exerciseId: exercise.id })}
        />
      </View>
    </>
  );
}

interface ExerciseAnimationProps {
  exercise: Exercise;
  height: number;
  /** Keeps the figure of a hold or yoga pose in the held pose, such as while its timer runs. */
  isHolding?: boolean;
}

/** A whole card: the looping figure, with its own button that opens `ExerciseGuide`. */
export function ExerciseAnimation({
  exercise,
  height,
  isHolding = false,
}: ExerciseAnimationProps): ReactNode {
  const spec = useFigureSpec(exercise);
  return (
    <Card style={[styles.card, { height }]}>
      {spec ? (
        <InlineFigure
          key={exercise.animationId}
          exercise={exercise}
          spec={spec}
          isHolding={isHolding}
        />
      ) : (
        <IconBadge icon={WORKOUT_TYPE_ICONS[exercise.category]} tone="training" size="large" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  playIcon: { position: 'absolute', top: spacing.lg, left: spacing.lg, pointerEvents: 'none' },
  guideButton: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
