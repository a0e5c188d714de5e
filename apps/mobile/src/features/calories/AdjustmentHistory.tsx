import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { AdjustmentSheet } from './AdjustmentSheet';
import { describeAdjustment } from './describeAdjustment';
import type { AdjustedTarget } from './targetQueries';
import { useAdjustedTargets } from './useAdjustedTargets';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 12;

interface AdjustmentRowProps {
  target: AdjustedTarget;
  onPress: () => void;
}

function AdjustmentRow({ target, onPress }: AdjustmentRowProps): ReactNode {
  const formatter = useFormatter();
  const changeKcal = target.kcal - target.adjustment.previousKcal;
  return (
    <ListRow
      title={formatter.formatRelativeDate(target.date)}
      subtitle={describeAdjustment(target.adjustment, formatter)}
      trailing={
        <Column align="flex-end">
          <Text variant="bodyStrong">{formatter.formatNumber(target.kcal)}</Text>
          <Text variant="footnote" color="caloriesText">
            {changeKcal === 0 ? 'No change' : formatter.formatKcal(changeKcal, { isSigned: true })}
          </Text>
        </Column>
      }
      onPress={onPress}
    />
  );
}

export function AdjustmentHistory(): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [openTarget, setOpenTarget] = useState<AdjustedTarget | null>(null);
  // The extra row tells whether there are earlier ones.
  const targets = useAdjustedTargets(rowCount + 1);
  if (targets.length === 0) return null;

  return (
    <>
      <ListCard>
        {targets.slice(0, rowCount).map((target) => (
          <AdjustmentRow key={target.id} target={target} onPress={() => setOpenTarget(target)} />
        ))}
      </ListCard>
      {targets.length > rowCount && (
        <Button
          variant="text"
          size="medium"
          label="Show earlier weeks"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
      {openTarget && <AdjustmentSheet target={openTarget} onClose={() => setOpenTarget(null)} />}
    </>
  );
}
