import { createContext, use } from 'react';

import { useColors } from '../theme/useColors';

/** `true` inside a card, panel or sheet. */
export const SurfaceContext = createContext(false);

/** Returns the fill that sets a control off from what is behind it. */
export function useControlColor(): string {
  const colors = useColors();
  return use(SurfaceContext) ? colors.control : colors.surface;
}
