import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme/tokens';
import { ScreenFrame, type ScreenSlots } from './ScreenFrame';

/** A screen whose content scrolls, and keeps the focused field above the keyboard and footer. */
export function Screen({ children, ...slots }: PropsWithChildren<ScreenSlots>): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...slots} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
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
