import type { Exercise } from '@workout-meal-log/domain/exercises';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { useControlColor } from '../../../components/SurfaceContext';
import { radius } from '../../../theme/tokens';
import { ExerciseThumbnail } from '../../exerciseAnimation';

const THUMBNAIL_SIZE = 52;

/** `exercise` is `null` for a rest step. */
export function StepThumbnail({ exercise }: { exercise: Exercise | null }): ReactNode {
  const backgroundColor = useControlColor();
  if (exercise) return <ExerciseThumbnail exercise={exercise} size={THUMBNAIL_SIZE} />;
  return (
    <Column align="center" justify="center" style={[styles.tile, { backgroundColor }]}>
      <Icon glyph={Hourglass} color="textSecondary" />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
});
