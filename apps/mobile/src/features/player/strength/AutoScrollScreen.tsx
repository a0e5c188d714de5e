import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFrame, type ScreenSlots } from '../../../components/screen/ScreenFrame';
import { spacing } from '../../../theme/tokens';

interface AutoScrollScreenProps extends PropsWithChildren<ScreenSlots> {
  /** The screen scrolls just far enough to show its content down to this offset. */
  visibleOffsetY: number;
}

export function AutoScrollScreen({
  visibleOffsetY,
  children,
  ...slots
}: AutoScrollScreenProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  useEffect(() => {
    // While the keyboard is open, the scroll view follows the focused field.
    if (Keyboard.isVisible()) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(visibleOffsetY - viewportHeight, 0) });
  }, [visibleOffsetY, viewportHeight]);

  return (
    <ScreenFrame {...slots} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
});
