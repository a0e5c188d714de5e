import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import type { BillingMilestones } from './billingMilestones';

export function BillingTimeline({ todayText, nextDate, nextText }: BillingMilestones): ReactNode {
  const colors = useColors();
  return (
    <Column gap="sm" style={styles.timeline}>
      <Row gap="xs">
        <View style={[styles.point, { backgroundColor: colors.actionPrimary }]} />
        <View style={[styles.line, { backgroundColor: colors.outline }]} />
        <View style={[styles.point, styles.futurePoint, { borderColor: colors.outline }]} />
      </Row>
      <Row gap="md" align="flex-start">
        <Column accessible flex={1}>
          <Text variant="footnoteStrong">Today</Text>
          <Text variant="footnote" color="textSecondary">
            {todayText}
          </Text>
        </Column>
        <Column accessible flex={1}>
          <Text variant="footnoteStrong" align="right">
            {nextDate}
          </Text>
          <Text variant="footnote" color="textSecondary" align="right">
            {nextText}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  point: { width: 10, height: 10, borderRadius: radius.full },
  futurePoint: { borderWidth: 2 },
  line: { flex: 1, height: 2, borderRadius: radius.full },
});
