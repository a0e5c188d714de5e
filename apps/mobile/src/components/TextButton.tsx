import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, spacing } from '../theme/tokens';
import { typography } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Extends one line of footnote text to the minimum touch target. */
export const FOOTNOTE_HIT_SLOP = (size.minTouchTarget - typography.footnoteStrong.lineHeight) / 2;

export interface TextAction {
  label: string;
  onPress: () => void;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

/** A compact action inside a header, banner or toast. */
export function TextButton({
  label,
  onPress,
  trailingIcon,
  accessibilityLabel,
}: TextAction): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      hitSlop={FOOTNOTE_HIT_SLOP}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="footnoteStrong">{label}</Text>
      {trailingIcon && <Icon glyph={trailingIcon} size="small" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
