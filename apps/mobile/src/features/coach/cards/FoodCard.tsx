import { useNavigation } from '@react-navigation/native';
import type { CoachCardOf } from '@workout-meal-log/domain/coach';
import { UNITS } from '@workout-meal-log/domain/units';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRow } from '../../../account/useLogQuery';
import { Badge } from '../../../components/Badge';
import { CardHeader } from '../../../components/Card';
import { LegendItem } from '../../../components/charts/ChartLegend';
import { MACROS } from '../../../components/macros';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { MEAL_LABELS } from '../../food';
import { ProposalCard } from '../../proposals';
import { EntrySummary } from './EntrySummary';

export function FoodCard({ card }: { card: CoachCardOf<'food'> }): ReactNode {
  const navigation = useNavigation();
  const { formatKcal, formatQuantity, formatRelativeDate } = useFormatter();
  // Once it is logged, the entry includes the user's corrections.
  const entry = useRow('foodEntry', card.foodEntry.id) ?? card.foodEntry;

  return (
    <ProposalCard
      card={card}
      confirmation="Added to your log"
      onChange={() => navigation.navigate('ProposedFood', { card })}
    >
      <Row gap="sm">
        <Column flex={1}>
          <CardHeader
            icon={Utensils}
            tone="calories"
            title={`${MEAL_LABELS[entry.meal]} · ${formatRelativeDate(entry.date)}`}
          />
        </Column>
        <Badge label="Estimate" />
      </Row>
      <EntrySummary title={entry.description} value={formatKcal(entry.kcal)}>
        <Row style={styles.macros}>
          {MACROS.map(({ field, label, tone }) => (
            <Row key={field} accessible gap="xs">
              <LegendItem kind="points" variant="footnote" label={label} color={tone} />
              <Text variant="footnoteStrong">
                {formatQuantity(entry[field], UNITS.gram, { fractionDigits: 0 })}
              </Text>
            </Row>
          ))}
        </Row>
      </EntrySummary>
    </ProposalCard>
  );
}

const styles = StyleSheet.create({ macros: { flexWrap: 'wrap', columnGap: spacing.lg } });
