import { SIGN_IN_CODE_LENGTH } from '@workout-meal-log/domain/api';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** Draws one box per digit under a single invisible input, so that paste and autofill work. */
export function CodeField({ code, onChange, hasError }: CodeFieldProps): ReactNode {
  const colors = useColors();

  function getBorderColor(digitIndex: number): string {
    if (hasError) return colors.danger;
    return digitIndex === code.length ? colors.textPrimary : colors.surface;
  }

  return (
    <View>
      <Row aria-hidden gap="sm">
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="metric">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 64,
    borderRadius: radius.control,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
