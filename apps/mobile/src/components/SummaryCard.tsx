import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { Card, CardHeader } from './Card';
import { useFontScale, useIsLargeText } from './largeText';
import { Metric } from './Metric';
import { Column } from './Stack';
import { Text } from './Text';

interface SummaryCardProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** Omit it while there is no data; `caption` then says what to do. */
  value?: string;
  caption: string;
  onPress: () => void;
}

/** One half of a `CardPair`: a value, its caption, and a small graphic as `children`. */
export function SummaryCard({
  value,
  caption,
  onPress,
  children,
  ...header
}: SummaryCardProps): ReactNode {
  const isStacked = useIsLargeText();
  // In half the screen's width, an enlarged title needs the chevron's room.
  const hasChevron = useFontScale() <= 1 || isStacked;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Column gap="xs">
        <CardHeader {...header} hasChevron={hasChevron} />
        <Column>
          {value !== undefined && <Metric>{value}</Metric>}
          <Text variant="footnote" color="textSecondary">
            {caption}
          </Text>
        </Column>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.lg, justifyContent: 'space-between' },
});
