import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MACROS } from '../../../components/macros';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { TONES } from '../../../theme/tones';

interface MacroLineProps {
  nutrients: Nutrients;
  /** Precedes the macros. */
  portionText?: string | null;
}

/** `150 g  P 33  C 0  F 18` */
export function MacroLine({ nutrients, portionText }: MacroLineProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Row style={styles.line}>
      {portionText && (
        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.portion}>
          {portionText}
        </Text>
      )}
      <Row style={styles.line}>
        {MACROS.map(({ field, label, initial, tone }) => (
          <Text
            key={field}
            aria-label={`${label} ${formatNumber(nutrients[field])} grams`}
            variant="footnote"
            color="textSecondary"
          >
            <Text variant="footnoteStrong" color={TONES[tone].text}>
              {initial}
            </Text>{' '}
            {formatNumber(nutrients[field])}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
  portion: { flexShrink: 1 },
});
