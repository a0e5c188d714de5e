import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../theme/colors';
import { opacity, radius, size as sizes } from '../theme/tokens';
import { type Tone, TONES } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'medium' | 'large';
}

export function IconBadge({ icon, tone = 'neutral', size = 'medium' }: IconBadgeProps): ReactNode {
  const colors = useColors();
  const { graphic } = TONES[tone];
  const backgroundColor = applyOpacity(colors[graphic], opacity.tint);
  return (
    <View style={[styles.badge, styles[size], { backgroundColor }]}>
      <Icon glyph={icon} size={size} color={graphic} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  medium: { width: sizes.iconBadge, height: sizes.iconBadge },
  large: { width: 56, height: 56 },
});
