import type { RoutePoint } from '@workout-meal-log/domain/workouts';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { FloatingHeader } from './FloatingHeader';
import { WorkoutMap } from './WorkoutMap';

/** Excludes the part under the status bar. */
const MAP_HEIGHT = 220;
/** The header is opaque before the content below the map reaches it. */
const HEADER_FADE_OFFSETS = [80, 160];

interface MapScreenLayoutProps extends PropsWithChildren {
  header: ReactNode;
  route: RoutePoint[];
  onPressMap: () => void;
}

/** A scrolling screen that starts with a map, which extends under the header and the status bar. */
export function MapScreenLayout({
  header,
  route,
  onPressMap,
  children,
}: MapScreenLayoutProps): ReactNode {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), HEADER_FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <Column flex={1}>
      <FloatingHeader>
        <Animated.View style={[styles.backdrop, { backgroundColor }, backdropStyle]} />
        {header}
      </FloatingHeader>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <ScreenFrame>
          <Animated.ScrollView onScroll={handleScroll}>
            <View style={{ height: insets.top + MAP_HEIGHT }}>
              <Column aria-hidden flex={1}>
                <WorkoutMap route={route} topInset={insets.top} isInteractive={false} />
              </Column>
              <Pressable
                role="button"
                aria-label="Open route map"
                onPress={onPressMap}
                style={StyleSheet.absoluteFill}
              />
            </View>
            <Column gap="cardGap" style={styles.content}>
              {children}
            </Column>
          </Animated.ScrollView>
        </ScreenFrame>
      </SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  content: { padding: spacing.screenMargin, paddingBottom: spacing.sm },
});
