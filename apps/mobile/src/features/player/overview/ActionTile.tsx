import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/tokens';
import { maxFontSizeMultiplier } from '../../../theme/typography';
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
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier.numeric}
      >
        {label}
      </Text>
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
