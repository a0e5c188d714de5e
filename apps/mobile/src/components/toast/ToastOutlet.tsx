import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { motion, radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { CompactText } from '../largeText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CurrentToastContext } from './ToastContext';

const FADE_IN = {
  animationName: { from: { opacity: 0 } },
  animationDuration: motion.durationMs.fade,
};

export function ToastOutlet(): ReactNode {
  const colors = useColors();
  const toast = use(CurrentToastContext);
  if (!toast) return null;

  return (
    <Animated.View style={[styles.toast, { backgroundColor: colors.toast }, FADE_IN]}>
      <Icon glyph={toast.isError ? CircleAlert : (toast.icon ?? Check)} color="onToast" />
      <CompactText>
        <Text color="onToast" numberOfLines={3} style={styles.message}>
          {toast.message}
        </Text>
        {toast.onUndo && (
          <Touchable onPress={toast.onUndo} style={styles.undoButton}>
            <Text variant="bodyStrong" color="onToast">
              Undo
            </Text>
          </Touchable>
        )}
      </CompactText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: '100%',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    marginBottom: spacing.xs,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  message: { flex: 1, marginVertical: spacing.sm },
  undoButton: { minHeight: size.minTouchTarget, justifyContent: 'center', paddingLeft: spacing.sm },
});
