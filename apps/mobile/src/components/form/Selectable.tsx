import type { PropsWithChildren, ReactNode } from 'react';
import type { Insets, StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { Touchable } from '../Touchable';

export interface SelectableProps {
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where several options can be selected at once. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  hitSlop?: Insets | number;
  style?: StyleProp<ViewStyle>;
}

/** The base of every option control: exposes its state and plays the selection haptic. */
export function Selectable({
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  ...props
}: PropsWithChildren<SelectableProps>): ReactNode {
  const { playHaptic } = useServices();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      {...props}
    />
  );
}
