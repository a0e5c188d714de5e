import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { size as sizes } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface IconProps {
  glyph: LucideIcon;
  size?: 'tiny' | 'small' | 'medium' | 'large';
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({
  glyph: Glyph,
  size = 'medium',
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={sizes.icon[size]}
        strokeWidth={sizes.icon.strokeWidth}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
