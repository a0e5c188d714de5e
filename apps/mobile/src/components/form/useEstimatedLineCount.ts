import { clamp, sumBy } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../largeText';

const MAX_LINE_COUNT = 4;
const AVERAGE_CHARACTER_WIDTH = 7.7;

/** Sizes a growing text field. `horizontalInset` is the window width that the text cannot use. */
export function useEstimatedLineCount(text: string, horizontalInset: number): number {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const charactersPerLine = (width - horizontalInset) / (AVERAGE_CHARACTER_WIDTH * fontScale);
  const lineCount = sumBy(text.split('\n'), (paragraph) =>
    Math.max(1, Math.ceil(paragraph.length / charactersPerLine)),
  );
  return clamp(lineCount, MAX_LINE_COUNT);
}
