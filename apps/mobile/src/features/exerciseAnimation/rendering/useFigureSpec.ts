import type { Exercise } from '@workout-meal-log/domain/exercises';
import { findAnimation } from '@workout-meal-log/exercise-animation';
import { useMemo } from 'react';

import { useProfile } from '../../../account/useProfile';
import { useThemeName } from '../../../theme/useColors';
import type { FigureSpec } from './figureCache';

/** Returns `null` for an exercise without an animation. */
export function useFigureSpec({ animationId }: Exercise): FigureSpec | null {
  const { figure } = useProfile();
  const themeName = useThemeName();
  return useMemo(() => {
    const animation = animationId === null ? undefined : findAnimation(animationId);
    return animation ? { animation, figure, themeName } : null;
  }, [animationId, figure, themeName]);
}
