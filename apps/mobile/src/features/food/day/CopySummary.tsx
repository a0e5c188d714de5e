import type { LocalDate } from '@workout-meal-log/domain/dates';
import { type FoodEntry, sumNutrients } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/list/ListRow';
import { Metric } from '../../../components/Metric';
import { useFormatter } from '../../../formatting/FormatterContext';
import { MacroLine } from '../nutrients/MacroLine';

/** Describes the entries that a sheet copies. */
export function CopySummary({
  date,
  entries,
}: {
  date: LocalDate;
  entries: FoodEntry[];
}): ReactNode {
  const { formatDate, formatCount, formatKcal } = useFormatter();
  const total = sumNutrients(entries);
  return (
    <ListRow title={formatDate(date, 'long')} trailing={<Metric>{formatKcal(total.kcal)}</Metric>}>
      <MacroLine nutrients={total} portionText={formatCount(entries.length, 'food')} />
    </ListRow>
  );
}
