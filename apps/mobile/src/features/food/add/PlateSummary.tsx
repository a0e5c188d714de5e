import type { LocalDate } from '@workout-meal-log/domain/dates';
import { type Nutrients, sumNutrients } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ProportionBar } from '../../../components/progress/ProportionBar';
import { SectionFootnote } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useDailyTarget } from '../../calories';
import { computeEnergyBalance } from '../nutrients/energyBalance';
import { NutrientTotal } from '../nutrients/NutrientTotal';
import { useFoodEntries } from '../useFoodEntries';

/** The total of `items`, and what it leaves of the target of `date`. */
export function PlateSummary({ date, items }: { date: LocalDate; items: Nutrients[] }): ReactNode {
  const { formatCount, formatKcal } = useFormatter();
  const targetKcal = useDailyTarget(date).kcal;
  const eatenKcal = sumNutrients(useFoodEntries(date)).kcal;
  const total = sumNutrients(items);
  const balance = computeEnergyBalance(eatenKcal + total.kcal, targetKcal);
  // Above an open keyboard, the full summary would leave no room for the list.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardOpen) return <NutrientTotal nutrients={total} />;

  return (
    <View>
      <Row justify="space-between" style={styles.captions}>
        <SectionFootnote>On your plate · {formatCount(items.length, 'item')}</SectionFootnote>
        <SectionFootnote>
          {formatKcal(balance.kcal)} {balance.label} after this
        </SectionFootnote>
      </Row>
      <NutrientTotal nutrients={total} />
      <View style={styles.bar}>
        <ProportionBar
          height={6}
          segments={[
            { value: eatenKcal, color: 'chartReference' },
            { value: total.kcal, color: 'calories' },
            { value: targetKcal - eatenKcal - total.kcal, color: 'control' },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { flexWrap: 'wrap', paddingBottom: spacing.xxs },
  bar: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
