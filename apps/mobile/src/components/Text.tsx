import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { type TextVariant, typography } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { useFontScale, useMaxFontScale } from './largeText';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** The limit at the default text size. It grows with the text, so that the same words fit. */
  numberOfLines?: number;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale(variant);
  const maxFontScale = useMaxFontScale(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && Math.round(numberOfLines * fontScale)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
