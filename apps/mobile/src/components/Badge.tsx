import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '../theme/colors';
import { opacity, radius, spacing } from '../theme/tokens';
import { type Tone, TONES } from '../theme/tones';
import { typography } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const colors = useColors();
  const { graphic, text } = TONES[tone];
  const backgroundColor = applyOpacity(colors[graphic], opacity.tint);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon glyph={icon} size="tiny" color={text} />}
      <Text variant="caption" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 22, borderRadius: radius.badge, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, fontFamily: typography.footnoteStrong.fontFamily },
});
