import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Metric } from '../../../components/Metric';
import { AdaptiveRow, Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

interface EntrySummaryProps extends PropsWithChildren {
  title: string;
  value?: string;
}

/** The name and main value of a proposed entry, above its details. */
export function EntrySummary({ title, value, children }: EntrySummaryProps): ReactNode {
  return (
    <Column gap="xs" style={styles.summary}>
      <AdaptiveRow gap="sm" align="baseline">
        <Text variant="headline" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {value !== undefined && <Metric>{value}</Metric>}
      </AdaptiveRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xxs, paddingBottom: 10 },
  title: { flex: 1 },
});
