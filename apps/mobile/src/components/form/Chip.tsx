import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useControlColor } from '../SurfaceContext';
import { Text } from '../Text';
import { Selectable, type SelectableProps } from './Selectable';

export function Chip({ label, style, ...props }: SelectableProps & { label: string }): ReactNode {
  const colors = useColors();
  const backgroundColor = useControlColor();
  const borderColor = props.isSelected ? colors.actionPrimary : backgroundColor;
  return (
    <Selectable style={[styles.chip, { backgroundColor, borderColor }, style]} {...props}>
      <Text variant="bodyStrong" numberOfLines={1}>
        {label}
      </Text>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.minTouchTarget,
    minWidth: size.minTouchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
