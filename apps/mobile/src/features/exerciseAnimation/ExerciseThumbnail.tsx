import type { Exercise } from '@workout-meal-log/domain/exercises';
import { type ReactNode, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useControlColor } from '../../components/SurfaceContext';
import { WORKOUT_TYPE_ICONS } from '../../components/workoutTypes';
import { radius, spacing } from '../../theme/tokens';
import type { FigureSpec } from './rendering/figureCache';
import { useFigureSpec } from './rendering/useFigureSpec';
import { useStillUri } from './rendering/useStillUri';

export const THUMBNAIL_SIZE = 52;

interface StillImageProps {
  spec: FigureSpec;
  size: number;
  isLaidOut: boolean;
}

function StillImage({ spec, size, isLaidOut }: StillImageProps): ReactNode {
  const uri = useStillUri(spec, PixelRatio.getPixelSizeForLayoutSize(size), isLaidOut);
  if (uri === undefined) {
    return (
      <View
        testID="pendingThumbnail"

        style={{ width: size, height: size }}
      />
    );
  }
  return (
    <Image
      testID="thumbnail"
      source={{ uri }}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}

interface ExerciseThumbnailProps {
  exercise: Exercise;
  size?: number;
  /** `plain` has no background. */
  variant?: 'filled' | 'plain';
}

/** Decorative: the row beside it names the exercise. */
export function ExerciseThumbnail({
  exercise,
  size = THUMBNAIL_SIZE,
  variant = 'filled',
}: ExerciseThumbnailProps): ReactNode {
  const backgroundColor = useControlColor();
  const spec = useFigureSpec(exercise);
  // Rendering starts after the first layout, so that it does not delay the screen's content.
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <View
      aria-hidden
      onLayout={() => setIsLaidOut(true)}
      style={[
        styles.frame,
        { width: size, height: size },
        variant === 'filled' && { backgroundColor },
      ]}
    >
      {spec ? (
        <StillImage spec={spec} size={size - spacing.xs} isLaidOut={isLaidOut} />
      ) : (
        <Icon glyph={WORKOUT_TYPE_ICONS[exercise.category]} size="large" color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
