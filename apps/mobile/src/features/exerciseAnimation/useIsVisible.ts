import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { useIsInForeground } from '../../services/useIsInForeground';

/** React Native sends no event to a view that scrolls, so its position is polled. */
const POLL_INTERVAL_MS = 200;

/** Returns `false` while `view` is null, scrolled out of the window, covered or in the background. */
export function useIsVisible(view: View | null): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const windowHeight = useWindowDimensions().height;
  const [isInWindow, setIsInWindow] = useState(true);
  const isOnActiveScreen = view !== null && isFocused && isInForeground;

  useEffect(() => {
    if (!isOnActiveScreen) return;
    const intervalId = setInterval(() => {
      view.measureInWindow((_x, y, _width, height) => {
        setIsInWindow(y + height > 0 && y < windowHeight);
      });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [view, isOnActiveScreen, windowHeight]);

  return isOnActiveScreen && isInWindow;
}
