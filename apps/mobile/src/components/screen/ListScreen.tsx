import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '../../theme/tokens';
import { ScreenFrame, type ScreenSlots } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenSlots, FlashListProps<Item> {
  /** Replaces the list while `data` is empty. */
  emptyState?: ReactNode;
}

/** A screen whose content is a virtualized list of any length. */
export function ListScreen<Item>({
  header,
  footer,
  footerVariant,
  emptyState,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const padding = {
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: keyboardHeight + spacing.sm,
  };
  return (
    <ScreenFrame header={header} footer={footer} footerVariant={footerVariant}>
      {emptyState !== undefined && listProps.data?.length === 0 ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.empty, padding]}
        >
          {emptyState}
        </ScrollView>
      ) : (
        <FlashList
          ref={listRef}
          keyboardShouldPersistTaps="handled"
          // A row that is added at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
          {...listProps}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, gap: spacing.cardGap } });
