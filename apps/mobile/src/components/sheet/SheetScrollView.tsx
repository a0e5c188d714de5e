import { clamp } from 'es-toolkit';
import { type ComponentRef, type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { spacing } from '../../theme/tokens';

/** Keeps the focused field in view when the keyboard makes the sheet shorter. */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function scrollToFocusedField(event: LayoutChangeEvent): void {
    // Android's scroll view does this by itself.
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    // The typings omit null, which is returned while no input has the focus.
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    input?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const overflowHeight = y + height + spacing.focusedFieldMargin - viewportHeight;
      scrollRef.current?.scrollTo({ y: clamp(overflowHeight, 0, Math.max(y, 0)) });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin, gap: spacing.lg },
});
