import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, type ColorName } from '../theme/colors';
import { opacity, radius, size as sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { useControlColor } from './SurfaceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onActionPrimary',
  training: 'onActionTraining',
  secondary: 'textPrimary',
  destructive: 'danger',
  text: 'textSecondary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `training` starts or advances a workout. */
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  iconColor?: ColorName;
  isIconFilled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ variant = 'primary', size = 'large', ...props }: ButtonProps): ReactNode {
  const { label, icon, isBusy = false, isDisabled = false } = props;
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  const backgroundColors = {
    primary: colors.actionPrimary,
    training: colors.actionTraining,
    secondary: useControlColor(),
    destructive: applyOpacity(colors.danger, opacity.tint),
    text: undefined,
  };

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => props.onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: backgroundColors[variant] },
        props.style,
      ]}
    >
      <Row justify="center" style={[styles.content, isBusy && styles.hidden]}>
        {icon && (
          <Icon
            glyph={icon}
            size={size === 'large' ? 'medium' : 'small'}
            color={props.iconColor ?? labelColor}
            isFilled={props.isIconFilled}
          />
        )}
        <Text
          variant={size === 'large' ? 'headline' : 'bodyStrong'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator color={colors[labelColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full, justifyContent: 'center', paddingVertical: spacing.xs },
  large: { minHeight: sizes.buttonLarge, paddingHorizontal: spacing.xxl },
  medium: { minHeight: sizes.buttonMedium, paddingHorizontal: spacing.lg },
  content: { gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
