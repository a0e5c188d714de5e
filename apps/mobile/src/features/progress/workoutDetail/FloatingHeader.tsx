import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurfaceContext } from '../../../components/SurfaceContext';
import { spacing } from '../../../theme/tokens';
import { useThemeName } from '../../../theme/useColors';

/** Places a navigation bar over a map that extends under the status bar. */
export function FloatingHeader({ children }: PropsWithChildren): ReactNode {
  const paddingTop = useSafeAreaInsets().top + spacing.xxs;
  // The dark map has the colour of a card, and the light map that of the screen's background.
  const isOnSurface = useThemeName() === 'dark';
  return (
    <View style={[styles.header, { paddingTop }]}>
      <SurfaceContext value={isOnSurface}>{children}</SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
