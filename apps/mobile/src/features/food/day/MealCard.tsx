import { useNavigation } from '@react-navigation/native';
import { type FoodEntry, sumNutrients } from '@workout-meal-log/domain/nutrition';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Metric } from '../../../components/Metric';
import { AdaptiveRow, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../formatting/FormatterContext';
import { size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { MEAL_LABELS, type MealSlot } from '../meals';
import { describePortion } from '../nutrients/describePortion';
import { MacroLine } from '../nutrients/MacroLine';

function EntryRow({ entry }: { entry: FoodEntry }): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <Touchable
      onPress={() => navigation.navigate('FoodEntry', { entryId: entry.id })}
      style={[styles.row, styles.separator, { borderColor: colors.separator }]}
    >
      <Row flex={1} align="baseline" style={styles.titles}>
        <Text numberOfLines={3} style={styles.shrinking}>
          {entry.description}
        </Text>
        <Text variant="footnote" color="textTertiary" numberOfLines={1} style={styles.shrinking}>
          {describePortion(entry, formatter)}
        </Text>
      </Row>
      <Text aria-label={formatter.formatKcal(entry.kcal)} color="textSecondary">
        {formatter.formatNumber(entry.kcal)}
      </Text>
    </Touchable>
  );
}

interface MealCardProps extends Required<MealSlot> {
  entries: FoodEntry[];
}

export function MealCard({ date, meal, entries }: MealCardProps): ReactNode {
  const navigation = useNavigation();
  const { formatKcal } = useFormatter();
  const total = sumNutrients(entries);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Add to this meal, save it or copy it"
        onPress={() => navigation.navigate('MealActions', { date, meal })}
        style={styles.row}
      >
        <AdaptiveRow flex={1} gap="xs">
          <Row flex={1} style={styles.titles}>
            <Text variant="headline">{MEAL_LABELS[meal]}</Text>
            <Row gap="sm" style={styles.shrinking}>
              <MacroLine nutrients={total} />
              <Icon glyph={Ellipsis} size="small" color="textTertiary" />
            </Row>
          </Row>
          <Metric variant="bodyStrong">{formatKcal(total.kcal)}</Metric>
        </AdaptiveRow>
      </Touchable>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.minTouchTarget,
    paddingVertical: spacing.sm,
  },
  separator: { borderTopWidth: 1 },
  titles: { flexWrap: 'wrap', columnGap: spacing.sm },
  shrinking: { flexShrink: 1 },
});
