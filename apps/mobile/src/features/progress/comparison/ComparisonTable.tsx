import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { CompactText } from '../../../components/largeText';
import { Metric } from '../../../components/Metric';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { SessionButton } from './SessionButton';
import type { Session, SessionPair } from './useSession';

function getStatValue({ stats }: Session, label: string): string {
  return stats.find((stat) => stat.label === label)?.value ?? '–';
}

interface ComparisonTableProps extends SessionPair {
  onSelect: (workoutIds: [string, string]) => void;
}

export function ComparisonTable({ earlier, later, onSelect }: ComparisonTableProps): ReactNode {
  const colors = useColors();
  const labels = uniq([...later.stats, ...earlier.stats].map(({ label }) => label));
  return (
    <CompactText>
      <Card style={styles.card}>
        <Row gap="sm">
          <View style={styles.label} />
          <SessionButton
            label="Earlier session"
            color="textSecondary"
            workout={earlier.workout}
            otherWorkoutId={later.workout.id}
            onSelect={onSelect}
          />
          <SessionButton
            label="Later session"
            color="textPrimary"
            workout={later.workout}
            otherWorkoutId={earlier.workout.id}
            onSelect={onSelect}
          />
        </Row>
        {labels.map((label) => (
          <Row
            key={label}
            accessible
            gap="sm"
            style={[styles.row, { borderColor: colors.separator }]}
          >
            <Text variant="footnote" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Metric variant="metricSmall" color="textSecondary" style={styles.value}>
              {getStatValue(earlier, label)}
            </Metric>
            <Metric variant="metricSmall" style={styles.value}>
              {getStatValue(later, label)}
            </Metric>
          </Row>
        ))}
      </Card>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  row: { borderTopWidth: 1, paddingVertical: 10 },
  label: { flex: 0.7 },
  value: { flex: 1 },
});
