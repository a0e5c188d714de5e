import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { CompactText } from '../largeText';
import { SurfaceContext } from '../SurfaceContext';
import { ToastOutlet } from '../toast/ToastOutlet';

/** The slots do not scroll, so their text is compact. */
export interface ScreenSlots {
  header?: ReactNode;
  /** The screen's actions. They stay above the safe area and the keyboard. */
  footer?: ReactNode;
  /** `panel` raises the footer on a rounded surface. */
  footerVariant?: 'plain' | 'panel';
}

interface ScreenFrameProps extends ScreenSlots, PropsWithChildren {
  onFooterHeightChange?: (height: number) => void;
}

/** Handles safe areas, the keyboard and toasts. `Screen` and `ListScreen` add scrolling to it. */
export function ScreenFrame({
  header,
  footer,
  footerVariant,
  onFooterHeightChange,
  children,
}: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tabBarHeight = use(TabBarLayoutContext)?.height;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const hasFooter = Boolean(footer);
  const isPanel = hasFooter && footerVariant === 'panel';
  // The footer is opaque, because the keyboard lifts it over the content.
  const footerColor = isPanel ? colors.surfaceElevated : colors.background;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header !== undefined && (
        <View style={styles.header}>
          <CompactText>{header}</CompactText>
        </View>
      )}
      <View style={styles.fill}>{children}</View>
      <KeyboardStickyView enabled={isFocused} offset={{ opened: tabBarHeight ?? bottomInset }}>
        {isFocused && <ToastOutlet />}
        <View
          onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
          style={[
            { paddingBottom: bottomInset, backgroundColor: footerColor },
            isPanel && styles.panel,
          ]}
        >
          <SurfaceContext value={isPanel}>
            {hasFooter && (
              <View style={styles.footer}>
                <CompactText>{footer}</CompactText>
              </View>
            )}
          </SurfaceContext>
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
  footer: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.sm, gap: spacing.sm },
  panel: {
    borderTopLeftRadius: radius.bottomSheet,
    borderTopRightRadius: radius.bottomSheet,
    paddingTop: spacing.md,
  },
});
