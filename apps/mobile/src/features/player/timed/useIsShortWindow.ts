import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 740;

/** Nobody scrolls while running, so a short window gets a smaller ring, chart and statistics. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
