import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { radius, size as sizes } from '../theme/tokens';
import { Icon } from './Icon';
import { useControlColor } from './SurfaceContext';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** `plain` has no background. */
  variant?: 'filled' | 'plain';
  size?: 'large' | 'medium';
  color?: ColorName;
  isIconFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  variant = 'filled',
  size = 'medium',
  ...props
}: IconButtonProps): ReactNode {
  const backgroundColor = useControlColor();
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, styles[size], variant === 'filled' && { backgroundColor }]}
    >
      <Icon glyph={props.icon} color={props.color} isFilled={props.isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  large: { width: sizes.buttonLarge, height: sizes.buttonLarge },
  medium: { width: sizes.buttonMedium, height: sizes.buttonMedium },
});
