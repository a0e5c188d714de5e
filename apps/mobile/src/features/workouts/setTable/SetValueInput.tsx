import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Input } from '../../../components/form/TextField';
import { useShowToast } from '../../../components/toast/ToastContext';
import { useServices } from '../../../services/ServicesContext';
import type { ColorName } from '../../../theme/colors';
import { radius, size } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { EMPTY_VALUE } from '../describeSets';
import type { SetColumn } from './setColumns';

interface SetValueInputProps {
  column: SetColumn;
  /** Starts the accessibility label, such as `Set 2`. */
  setName: string;
  /** The stored (metric) value. */
  value: number | null;
  /** Called on every keystroke, and only with a valid value. */
  onChange: (value: number | null) => void;
  /** `plain` has no background. */
  variant?: 'filled' | 'plain';
  color?: ColorName;
}

/** A number cell. It refuses an invalid keystroke, so its text always equals `value`. */
export function SetValueInput({
  column,
  setName,
  value,
  onChange,
  variant = 'filled',
  color = 'textPrimary',
}: SetValueInputProps): ReactNode {
  const colors = useColors();
  const showToast = useShowToast();
  const { playHaptic } = useServices();
  const [typedInput, setTypedInput] = useState<{ text: string; value: number | null }>();
  const formattedValue = value === null ? '' : column.formatInput(value);

  function changeText(unmaskedText: string): void {
    const text = column.maskInput(unmaskedText);
    const result = column.inputSchema.safeParse(text);
    if (!result.success) {
      playHaptic('error');
      showToast({
        message: result.error.issues.map(({ message }) => message).join(' '),
        isError: true,
      });
      return;
    }
    setTypedInput({ text, value: result.data });
    onChange(result.data);
  }

  return (
    <Input
      aria-label={`${setName} ${column.valueName}`}
      variant="metricSmall"
      inputMode={column.inputMode}
      placeholder={EMPTY_VALUE}
      selectTextOnFocus
      // Partial text such as "72," is kept until the value is changed from outside.
      value={typedInput?.value === value ? typedInput.text : formattedValue}
      onChangeText={changeText}
      onBlur={() => setTypedInput(undefined)}
      style={[
        styles.input,
        { width: column.width, color: colors[color] },
        variant === 'filled' && { backgroundColor: colors.control },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexShrink: 1,
    minHeight: size.minTouchTarget,
    borderRadius: radius.control,
    textAlign: 'center',
  },
});
