import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { AdaptiveRow, Column, Row } from './Stack';
import { Text } from './Text';

interface FailureCardProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** A failed request, shown where its result would have been. */
export function FailureCard({ title, message, onRetry }: FailureCardProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card style={styles.card}>
      <AdaptiveRow gap="md">
        <Row gap="md" flex={1}>
          <Icon glyph={CircleAlert} color="danger" />
          <Column flex={1}>
            <Text role="alert" variant="bodyStrong">
              {title}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {message}
            </Text>
          </Column>
        </Row>
        <Button size="medium" label="Retry" onPress={onRetry} />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingRight: spacing.md },
});
