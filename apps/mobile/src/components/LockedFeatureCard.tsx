import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';
import { Text } from './Text';

interface LockedFeatureCardProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Takes the place of a feature that the user's tier does not include. */
export function LockedFeatureCard({
  title,
  message,
  actionLabel,
  onAction,
}: LockedFeatureCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Column gap="xs" align="center">
        <IconBadge icon={Lock} />
        <Text role="heading" variant="headline" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Button label={actionLabel} onPress={onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, title: { paddingTop: spacing.sm } });
