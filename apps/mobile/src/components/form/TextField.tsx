import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { type TextVariant, typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { ErrorMessage } from '../ErrorMessage';
import { CompactText, useMaxFontScale } from '../largeText';
import { Column, Row } from '../Stack';
import { useControlColor } from '../SurfaceContext';
import { Text } from '../Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A `TextInput` in the app's type and colours, without a frame. */
export function Input({ variant = 'body', style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const maxFontScale = useMaxFontScale(variant);
  // On iOS, a line height moves the text of a single-line input off centre.
  const { lineHeight, ...font } = typography[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.input,
        font,
        props.multiline && { lineHeight },
        { color: colors.textPrimary },
        style,
      ]}
      {...props}
    />
  );
}

export interface TextFieldProps extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  labelColor?: ColorName;
  /** A unit, shown after the text. */
  suffix?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  labelColor = 'textSecondary',
  suffix,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const backgroundColor = useControlColor();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.textPrimary : backgroundColor;
  const borderColor = errorMessage === undefined ? validBorderColor : colors.danger;

  return (
    <Column gap="sm">
      <Text variant="footnoteStrong" color={labelColor} style={styles.label}>
        {label}
      </Text>
      <Row gap="xs" style={[styles.frame, { backgroundColor, borderColor }]}>
        <Input
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.framedInput, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <CompactText>
            <Text color="textSecondary">{suffix}</Text>
          </CompactText>
        )}
      </Row>
      <ErrorMessage message={errorMessage} />
    </Column>
  );
}

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0 },
  label: { paddingHorizontal: spacing.xs },
  frame: { borderRadius: radius.control, borderWidth: BORDER_WIDTH, paddingHorizontal: spacing.md },
  framedInput: { flex: 1, minHeight: size.listRow - 2 * BORDER_WIDTH },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
