import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALES,
  MAX_INLINE_FONT_SCALE,
  type TextVariant,
} from '../theme/typography';

/** `true` inside `CompactText`. A modal resets it, because context crosses a `Modal`. */
export const CompactTextContext = createContext(false);

/** Limits its text to `COMPACT_FONT_SCALE`, for a layout that can neither wrap nor scroll. */
export function CompactText({ children }: PropsWithChildren): ReactNode {
  return <CompactTextContext value>{children}</CompactTextContext>;
}

export function useMaxFontScale(variant: TextVariant): number {
  const variantMax = MAX_FONT_SCALES[variant];
  return use(CompactTextContext) ? Math.min(variantMax, COMPACT_FONT_SCALE) : variantMax;
}

/** Returns the factor by which text of `variant` is scaled at this position in the tree. */
export function useFontScale(variant: TextVariant = 'body'): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale(variant));
}

/** Returns whether text is too large for content to share a row. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_INLINE_FONT_SCALE;
}
