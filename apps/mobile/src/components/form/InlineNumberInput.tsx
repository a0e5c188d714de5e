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
      <Input
        inputMode="decimal"
        maxLength={MAX_LENGTH}
        placeholder={placeholder}
        selectTextOnFocus
        hitSlop={spacing.md}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizingText: { opacity: 0, paddingHorizontal: spacing.xs },
  input: { width: '100%', textAlign: 'center' },
});
