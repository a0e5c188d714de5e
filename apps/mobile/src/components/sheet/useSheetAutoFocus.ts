import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { motion } from '../../theme/tokens';

/**
 * Returns a ref whose input is focused once its `ModalSheet` has opened. `autoFocus` runs before
 * Android's dialog can show a keyboard, and on iOS it ignores `selectTextOnFocus`.
 */
export function useSheetAutoFocus(isSheetOpen = true): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isSheetOpen) return;
    const timeout = setTimeout(() => inputRef.current?.focus(), motion.durationMs.transition);
    return () => clearTimeout(timeout);
  }, [isSheetOpen]);
  return inputRef;
}
