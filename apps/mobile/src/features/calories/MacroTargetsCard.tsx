import { KCAL_PER_GRAM, type Nutrients } from '@workout-meal-log/domain/nutrition';
import { UNITS } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { CompactText } from '../../components/largeText';
import { MACROS } from '../../components/macros';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Statistic } from '../../components/Statistic';
import { useFormatter } from '../../formatting/FormatterContext';

const MIN_COLUMN_WIDTH = 64;

/** Each macro is as wide as its share of the calories. */
export function MacroTargetsCard({ target }: { target: Nutrients }): ReactNode {
  const { formatQuantity } = useFormatter();
  return (
    <Card>
      <CompactText>
        <Row gap="xxs" align="flex-start">
          {MACROS.map(({ field, label, tone }) => (
            <Column
              key={field}
              gap="md"
              flex={target[field] * KCAL_PER_GRAM[tone]}
              style={{ minWidth: MIN_COLUMN_WIDTH }}
            >
              <ProgressBar progress={target[field] > 0 ? 1 : 0} color={tone} height={8} />
              <Statistic
                variant="metricSmall"
                label={label}
                value={formatQuantity(target[field], UNITS.gram)}
              />
            </Column>
          ))}
        </Row>
      </CompactText>
    </Card>
  );
}
