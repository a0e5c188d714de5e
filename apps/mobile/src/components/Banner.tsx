import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { AdaptiveRow, Row } from './Stack';
import { Text } from './Text';
import { type TextAction, TextButton } from './TextButton';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: TextAction;
}

export function Banner({ icon, title, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap="sm" aria-live="polite" style={[styles.banner, { backgroundColor: colors.control }]}>
      <Icon glyph={icon} size="small" />
      <AdaptiveRow gap="sm" flex={1}>
        <Text variant="footnote" style={styles.message}>
          <Text variant="footnoteStrong">{title}</Text> {message}
        </Text>
        {action && <TextButton {...action} />}
      </AdaptiveRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 40,
    borderRadius: radius.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
