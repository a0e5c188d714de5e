import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { CompactText } from '../../../components/largeText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: ActionTileProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.control }]}
    >
      <Icon glyph={icon} color={color} />
      <CompactText>
        <Text variant="caption" color={color} numberOfLines={1}>
          {label}
        </Text>
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
