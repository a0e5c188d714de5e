import { useScrollToTop } from '@react-navigation/native';
import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme/tokens';
import { ScreenFrame, type ScreenSlots } from './ScreenFrame';

export type ScrollViewHandle = ComponentRef<typeof KeyboardAwareScrollView>;

export interface ScreenScrollProps {
  scrollRef?: RefObject<ScrollViewHandle | null>;
  /** Called with the height between the header and the footer. */
  onViewportHeightChange?: (height: number) => void;
}

interface ScreenProps extends ScreenSlots, ScreenScrollProps, PropsWithChildren {
  keyboardDismissMode?: 'interactive' | 'on-drag';
}

/** A screen whose content scrolls, and keeps the focused field above the keyboard and footer. */
export function Screen({
  scrollRef,
  onViewportHeightChange,
  keyboardDismissMode = 'interactive',
  children,
  ...slots
}: ScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const defaultRef = useRef<ScrollViewHandle>(null);
  const ref = scrollRef ?? defaultRef;
  useScrollToTop(ref);

  return (
    <ScreenFrame {...slots} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={ref}
        onLayout={(event) => onViewportHeightChange?.(event.nativeEvent.layout.height)}
        bottomOffset={footerHeight + spacing.focusedFieldMargin}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={keyboardDismissMode}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.sm,
  },
});
