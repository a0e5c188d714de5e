import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { type Tone, TONES } from '../theme/tones';
import { Metric } from './Metric';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface StatisticProps extends Pick<ViewProps, 'style' | 'aria-label'> {
  label: string;
  value: string;
  variant?: ComponentProps<typeof Metric>['variant'];
  /** Emphasizes the label in the colour of a domain. */
  tone?: Tone;
  /** An icon after the label. */
  labelIcon?: ReactNode;
}

/** A value below its label. */
export function Statistic({
  label,
  value,
  variant,
  tone,
  labelIcon,
  ...props
}: StatisticProps): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${value}`} {...props}>
      <Row gap="xs">
        <Text
          variant={tone ? 'footnoteStrong' : 'footnote'}
          color={tone ? TONES[tone].text : 'textSecondary'}
          style={styles.label}
        >
          {label}
        </Text>
        {labelIcon}
      </Row>
      <Metric variant={variant}>{value}</Metric>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
