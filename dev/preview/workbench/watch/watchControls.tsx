import { dispatchWatchAction } from '@workout-meal-log/dev/fakeWatch/editFakeWatch';
import type { WatchAction } from '@workout-meal-log/domain/watch';
import { Text, type TextProps } from '@workout-meal-log/mobile/src/components/Text';
import { Touchable } from '@workout-meal-log/mobile/src/components/Touchable';
import { createQuantityFormatter } from '@workout-meal-log/mobile/src/formatting/quantityFormatter';
import { COLORS_BY_SCHEME } from '@workout-meal-log/mobile/src/theme/colors';
import { radius, spacing } from '@workout-meal-log/mobile/src/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { previewCoreServices } from '../../previewCoreServices';

/** A watch has no light theme. */
export const WATCH_COLORS = COLORS_BY_SCHEME.dark;

/** Every call passes a unit from the snapshot, so the unit system is unused. */
export const watchFormatter = createQuantityFormatter('en', 'metric');

const BUTTON_COLORS = {
  training: { background: 'actionTraining', label: 'onActionTraining' },
  secondary: { background: 'control', label: 'textPrimary' },
  destructive: { background: 'control', label: 'danger' },
} as const;

export function dispatchAction(action: WatchAction): void {
  dispatchWatchAction(previewCoreServices, action);
}

export function WatchText({ color = 'textPrimary', ...props }: TextProps): ReactNode {
  return <Text {...props} style={{ color: WATCH_COLORS[color] }} />;
}

export function Caption(props: TextProps): ReactNode {
  return <WatchText variant="footnote" color="textSecondary" {...props} />;
}

interface ActionButtonProps {
  label: string;
  variant?: keyof typeof BUTTON_COLORS;
  onPress: () => void;
}

export function ActionButton({
  label,
  variant = 'training',
  onPress,
}: ActionButtonProps): ReactNode {
  const colors = BUTTON_COLORS[variant];
  const backgroundColor = WATCH_COLORS[colors.background];
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <WatchText variant="bodyStrong" color={colors.label}>
        {label}
      </WatchText>
    </Touchable>
  );
}

interface DispatchButtonProps extends Omit<ActionButtonProps, 'onPress'> {
  type: 'play' | 'completeSet' | 'skip' | 'finish' | 'discard' | 'dismissSummary';
}

export function DispatchButton({ type, ...props }: DispatchButtonProps): ReactNode {
  return <ActionButton {...props} onPress={() => dispatchAction({ type })} />;
}

const styles = StyleSheet.create({
  button: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
