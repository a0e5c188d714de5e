import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutRectangle } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { ScreenScrollProps, ScrollViewHandle } from './Screen';

/**
 * Returns the props with which a `Screen` scrolls just far enough from its top to show `region` of
 * its content. It scrolls again for each new `region` object, and when the viewport is resized.
 */
export function useScrollIntoView(
  region: Pick<LayoutRectangle, 'y' | 'height'> | null,
): ScreenScrollProps {
  const scrollRef = useRef<ScrollViewHandle>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  useEffect(() => {
    // While the keyboard is open, the scroll view follows the focused field.
    if (!region || Keyboard.isVisible()) return;
    const overflowHeight = region.y + region.height + spacing.sm - viewportHeight;
    scrollRef.current?.scrollTo({ y: clamp(overflowHeight, 0, Math.max(region.y, 0)) });
  }, [region, viewportHeight]);

  return { scrollRef, onViewportHeightChange: setViewportHeight };
}
