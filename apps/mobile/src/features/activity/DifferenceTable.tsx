import type { Operation } from '@workout-meal-log/domain/changes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../components/largeText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { FieldDifference } from './descriptions/describeChange';

const SIDES_BY_OPERATION = {
  create: ['after'],
  update: ['before', 'after'],
  delete: ['before'],
} as const;
const SIDE_TITLES = { before: 'Before', after: 'After' };
const SIDE_TEXT_PROPS = {
  before: { variant: 'body', color: 'textSecondary' },
  after: { variant: 'bodyStrong', color: 'textPrimary' },
} as const;

interface DifferenceTableProps {
  operation: Operation;
  differences: FieldDifference[];
}

export function DifferenceTable({ operation, differences }: DifferenceTableProps): ReactNode {
  const borderColor = useColors().separator;
  const hasLabelLine = useIsLargeText() && operation === 'update';
  const sides = SIDES_BY_OPERATION[operation];
  if (differences.length === 0) {
    return (
      operation === 'update' && (
        <Column style={[styles.table, { borderColor }]}>
          <Text color="textSecondary">Saved again, with no visible difference.</Text>
        </Column>
      )
    );
  }

  return (
    <Column gap="sm" style={[styles.table, { borderColor }]}>
      {operation === 'update' && (
        <Row gap="sm">
          {!hasLabelLine && <Column flex={1} />}
          {sides.map((side) => (
            <Text
              key={side}
              variant="caption"
              color="textTertiary"
              align="right"
              style={styles.cell}
            >
              {SIDE_TITLES[side]}
            </Text>
          ))}
        </Row>
      )}
      {differences.map((difference) => (
        <Row
          key={difference.label}
          accessible
          gap="sm"
          align="flex-start"
          style={hasLabelLine && styles.wrappedRow}
        >
          <Text color="textSecondary" style={hasLabelLine ? styles.labelLine : styles.cell}>
            {difference.label}
          </Text>
          {sides.map((side) => (
            <Text key={side} {...SIDE_TEXT_PROPS[side]} align="right" style={styles.cell}>
              {difference[side] === '' ? 'None' : difference[side]}
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { borderTopWidth: 1, paddingTop: spacing.md, paddingBottom: spacing.lg },
  cell: { flex: 1 },
  wrappedRow: { flexWrap: 'wrap', rowGap: 0 },
  labelLine: { width: '100%' },
});
