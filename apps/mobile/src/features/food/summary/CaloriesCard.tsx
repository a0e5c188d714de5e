import { useNavigation } from '@react-navigation/native';
import { type Nutrients, sumNutrients } from '@workout-meal-log/domain/nutrition';
import { UNITS } from '@workout-meal-log/domain/units';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { useFontScale, useIsLargeText } from '../../../components/largeText';
import { MACROS } from '../../../components/macros';
import { Metric } from '../../../components/Metric';
import { ProgressRing } from '../../../components/progress/ProgressRing';
import { AdaptiveRow, Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { motion, size, spacing } from '../../../theme/tokens';
import { useDailyTarget } from '../../calories';
import { computeEnergyBalance, computeProgress } from '../nutrients/energyBalance';
import { useFoodEntries } from '../useFoodEntries';

// On a narrower screen or with larger text, the full-size ring would make the macro values wrap.
const MIN_REGULAR_WIDTH = 390;
const NARROW_RING = { diameter: 130, strokeWidth: 12 };

function MacroRings({ eaten, target }: { eaten: Nutrients; target: Nutrients }): ReactNode {
  const { formatNumber, formatQuantity } = useFormatter();
  return (
    <Column gap="md" flex={1}>
      {MACROS.map(({ field, label, tone }, index) => (
        <Row key={field} gap="md">
          <ProgressRing
            {...size.progressRing.macro}
            color={tone}
            progress={computeProgress(eaten[field], target[field])}
            delayMs={(index + 1) * motion.staggerMs}
          />
          <Column flex={1}>
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
            <Metric
              variant="metricSmall"
              suffix={`/ ${formatQuantity(target[field], UNITS.gram, { fractionDigits: 0 })}`}
            >
              {formatNumber(eaten[field])}
            </Metric>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

export function CaloriesCard(): ReactNode {
  const navigation = useNavigation();
  const { today, formatNumber } = useFormatter();
  const target = useDailyTarget(today);
  const eaten = sumNutrients(useFoodEntries(today));
  const balance = computeEnergyBalance(eaten.kcal, target.kcal);
  const isStacked = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH * useFontScale() && !isStacked;

  return (
    <Card onPress={() => navigation.navigate('Calories')} style={styles.card}>
      <CardHeader
        icon={Flame}
        tone="calories"
        title="Calories"
        detail={`${formatNumber(eaten.kcal)} of ${formatNumber(target.kcal)}`}
        hasChevron
      />
      <AdaptiveRow gap={isNarrow ? 'lg' : 'xxl'} stackedAlign="center">
        <ProgressRing
          {...(isNarrow ? NARROW_RING : size.progressRing.calories)}
          color="calories"
          progress={computeProgress(eaten.kcal, target.kcal)}
        >
          <Text variant={isNarrow ? 'metric' : 'metricMedium'}>{formatNumber(balance.kcal)}</Text>
          <Text variant="footnote" color="textSecondary">
            kcal {balance.label}
          </Text>
        </ProgressRing>
        <MacroRings eaten={eaten} target={target} />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
