import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Metric } from '../../../components/Metric';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';

interface StatProps {
  label: string;
  value: string;
  /** A `large` stat takes half of its row, so that a changing value moves nothing. */
  size?: 'medium' | 'large';
}

export function Stat({ label, value, size = 'medium' }: StatProps): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${value}`} style={styles[size]}>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
      <Metric variant={size === 'large' ? 'metricMedium' : 'metric'}>{value}</Metric>
    </Column>
  );
}

const styles = StyleSheet.create({ medium: { flexGrow: 1 }, large: { width: '50%' } });
