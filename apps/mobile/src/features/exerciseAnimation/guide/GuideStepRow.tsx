import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CompactText } from '../../../components/largeText';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radius, size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface GuideStepRowProps {
  stepNumber: number;
  text: string;
  isCurrent: boolean;
}

export function GuideStepRow({ stepNumber, text, isCurrent }: GuideStepRowProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isCurrent ? colors.actionTraining : colors.control;
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`Step ${stepNumber}: ${text}`}
      aria-selected={isCurrent}
      gap="md"
      style={styles.row}
    >
      <Column align="center" justify="center" style={[styles.number, { backgroundColor }]}>
        <CompactText>
          <Text variant="footnoteStrong" color={isCurrent ? 'onActionTraining' : 'textSecondary'}>
            {stepNumber}
          </Text>
        </CompactText>
      </Column>
      <Column flex={1}>
        {/* The larger text always sets the height, so the layout is still while the steps change. */}
        <Text
          variant="metricSmall"

          style={!isCurrent && styles.hidden}
        >
          {text}
        </Text>
        {!isCurrent && (
          <Column aria-hidden justify="center" style={StyleSheet.absoluteFill}>
            <Text color="textSecondary">{text}</Text>
          </Column>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.listRowTwoLine,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  number: { width: 28, height: 28, borderRadius: radius.full },
  hidden: { opacity: 0 },
});
