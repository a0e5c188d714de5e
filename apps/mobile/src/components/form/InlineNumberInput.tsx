import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Input, type InputProps } from './TextField';

const MAX_LENGTH = 7;

/** A number input without a frame that is as wide as its text, so that a unit can follow it. */
export function InlineNumberInput({
  placeholder = '0',
  ...props
}: Omit<InputProps, 'style'> & { value: string }): ReactNode {
  return (
    <View>
      <Text aria-hidden variant={props.variant} style={styles.sizingText}>
        {props.value === '' ? placeholder : props.value}
      </Text>
      <View style={styles.inputFrame}>
        <Input
          inputMode="decimal"
          maxLength={MAX_LENGTH}
          placeholder={placeholder}
          selectTextOnFocus
          hitSlop={spacing.md}
          style={styles.input}
          {...props}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sizingText: { opacity: 0, paddingHorizontal: spacing.xs },
  // An input uses the font's own line, which is taller than the text's. Android clips what overflows.
  inputFrame: { position: 'absolute', top: -spacing.sm, bottom: -spacing.sm, left: 0, right: 0 },
  input: { flex: 1, textAlign: 'center', includeFontPadding: false },
});
