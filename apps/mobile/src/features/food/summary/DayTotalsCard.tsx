import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import { UNITS } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { MACROS } from '../../../components/macros';
import { Metric } from '../../../components/Metric';
import { ProgressBar } from '../../../components/progress/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { TONES } from '../../../theme/tones';
import { useDailyTarget } from '../../calories';
import { computeEnergyBalance, computeProgress } from '../nutrients/energyBalance';

function MacroBars({ eaten, target }: { eaten: Nutrients; target: Nutrients }): ReactNode {
  const { formatNumber, formatQuantity } = useFormatter();
  return (
    <Row gap="md" style={styles.wrapping}>
      {MACROS.map(({ field, label, initial, tone }) => (
        <Column key={field} gap="xs" style={styles.macro}>
          <Row gap="xs" align="baseline">
            <Text aria-label={label} variant="footnoteStrong" color={TONES[tone].text}>
              {initial}
            </Text>
            <Metric
              variant="bodyStrong"
              suffix={`/ ${formatQuantity(target[field], UNITS.gram, { fractionDigits: 0 })}`}
            >
              {formatNumber(eaten[field])}
            </Metric>
          </Row>
          <ProgressBar
            height={4}
            color={tone}
            progress={computeProgress(eaten[field], target[field])}
          />
        </Column>
      ))}
    </Row>
  );
}

export function DayTotalsCard({ date, eaten }: { date: LocalDate; eaten: Nutrients }): ReactNode {
  const navigation = useNavigation();
  const { formatNumber, formatKcal } = useFormatter();
  const target = useDailyTarget(date);
  const balance = computeEnergyBalance(eaten.kcal, target.kcal);
  return (
    <Card onPress={() => navigation.navigate('Calories')} style={styles.card}>
      <Column gap="sm">
        <Row align="baseline" justify="space-between" style={styles.wrapping}>
          <Metric suffix={`/ ${formatKcal(target.kcal)}`}>{formatNumber(eaten.kcal)}</Metric>
          <Text variant="bodyStrong" color="caloriesText">
            {formatNumber(balance.kcal)} {balance.label}
          </Text>
        </Row>
        <ProgressBar
          height={8}
          color="calories"
          progress={computeProgress(eaten.kcal, target.kcal)}
        />
      </Column>
      <MacroBars eaten={eaten} target={target} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  wrapping: { flexWrap: 'wrap', columnGap: spacing.md },
  // Three share a row until the text is too large.
  macro: { flexGrow: 1, minWidth: '30%' },
});
