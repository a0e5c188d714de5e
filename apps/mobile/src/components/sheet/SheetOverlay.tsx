import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { motion, radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const DISMISS_DRAG_DISTANCE = 80;

/** A scrim and a panel that slides up. Tapping the scrim or dragging the handle closes it. */
export function SheetOverlay({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withSpring(0, motion.spring.bottomSheet));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withSpring(0, motion.spring.bottomSheet));
    });

  return (
    <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
      <Pressable aria-hidden onPress={() => onClose()} style={styles.scrim} />
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.surfaceElevated, paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          {children}
          <GestureDetector gesture={dragGesture}>
            <View style={styles.dragArea} />
          </GestureDetector>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  scrim: { flex: 1 },
  panel: { borderTopLeftRadius: radius.bottomSheet, borderTopRightRadius: radius.bottomSheet },
  dragArea: { position: 'absolute', top: 0, left: 0, right: 0, height: spacing.xxl },
});
