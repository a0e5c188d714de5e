import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { IconBadge } from './IconBadge';
import { useFontScale } from './largeText';
import { Column } from './Stack';
import { Text } from './Text';

const MESSAGE_MAX_WIDTH = 290;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** Centres itself in the free space. Its action belongs in the screen's footer. */
export function EmptyState({ title, message, icon, tone }: EmptyStateProps): ReactNode {
  const maxWidth = MESSAGE_MAX_WIDTH * useFontScale();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {icon && <IconBadge icon={icon} tone={tone} size="large" />}
      <Column gap="sm" align="center">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={{ maxWidth }}>
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.lg },
});
