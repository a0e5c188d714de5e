import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { CompactText } from '../largeText';
import { Column } from '../Stack';
import { useControlColor } from '../SurfaceContext';
import { Text } from '../Text';
import { Selectable, type SelectableProps } from './Selectable';

interface OptionCardProps extends Pick<SelectableProps, 'isSelected' | 'onPress'> {
  label: string;
  icon: LucideIcon;
  selectedIconColor?: ColorName;
  /** With a description the card is a full-width row; without one, a tile that shares a `Row`. */
  description?: string;
}

export function OptionCard({
  label,
  icon,
  selectedIconColor = 'textPrimary',
  description,
  ...props
}: OptionCardProps): ReactNode {
  const colors = useColors();
  const backgroundColor = useControlColor();
  const borderColor = props.isSelected ? colors.actionPrimary : backgroundColor;
  const isTile = description === undefined;

  return (
    <Selectable
      style={[styles.card, isTile ? styles.tile : styles.row, { backgroundColor, borderColor }]}
      {...props}
    >
      <Icon
        glyph={icon}
        size="large"
        color={props.isSelected ? selectedIconColor : 'textSecondary'}
      />
      {isTile ? (
        <CompactText>
          <Text
            variant="bodyStrong"
            align="center"
            color={props.isSelected ? 'textPrimary' : 'textSecondary'}
          >
            {label}
          </Text>
        </CompactText>
      ) : (
        <Column flex={1}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        </Column>
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 2, alignItems: 'center' },
  tile: { flex: 1, minHeight: 84, justifyContent: 'center', gap: 6, padding: spacing.sm },
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
