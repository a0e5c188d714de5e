import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { maxFontSizeMultiplier, type TextVariant, typography } from '../theme/typography';
import { useColors } from '../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isNumeric = 'fontVariant' in typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={isNumeric ? maxFontSizeMultiplier.numeric : maxFontSizeMultiplier.text}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
