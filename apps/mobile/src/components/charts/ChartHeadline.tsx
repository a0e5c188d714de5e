import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { type Tone, TONES } from '../../theme/tones';
import { typography } from '../../theme/typography';
import { useIsLargeText } from '../largeText';
import { Metric } from '../Metric';
import { AdaptiveRow, Column } from '../Stack';
import { Text } from '../Text';

interface ChartHeadlineProps {
  tone: Tone;
  title: string;
  /** `undefined` when nothing is logged. */
  value: string | undefined;
  detail?: { value: string; caption: string };
}

/** States the result above a screen's main chart. */
export function ChartHeadline({ tone, title, value, detail }: ChartHeadlineProps): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <Column accessible aria-live="polite" style={styles.container}>
      <Text variant="footnoteStrong" color={TONES[tone].text}>
        {title}
      </Text>
      <AdaptiveRow justify="space-between" style={styles.values}>
        {value === undefined ? (
          <Text variant="largeTitle" color="textSecondary">
            Not logged
          </Text>
        ) : (
          <Metric variant="metricLarge">{value}</Metric>
        )}
        {detail && (
          <Column align={isStacked ? 'flex-start' : 'flex-end'}>
            <Metric variant="metricSmall">{detail.value}</Metric>
            <Text variant="footnote" color="textSecondary">
              {detail.caption}
            </Text>
          </Column>
        )}
      </AdaptiveRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xs },
  values: { minHeight: typography.metricLarge.lineHeight, flexWrap: 'wrap', columnGap: spacing.sm },
});
