import { countDaysBetween } from '@workout-meal-log/domain/dates';
import Flame from 'lucide-react-native/icons/flame';
import { type ReactNode, useState } from 'react';

import { Banner } from '../../components/Banner';
import { useFormatter } from '../../formatting/FormatterContext';
import { AdjustmentSheet } from './AdjustmentSheet';
import { describeAdjustment } from './describeAdjustment';
import { useAdjustedTargets } from './useAdjustedTargets';
import { useDailyTarget } from './useDailyTarget';

// Monday and Tuesday.
const VISIBLE_DAY_COUNT = 2;

/** Announces that this week's adjustment changed the target, unless the user has replaced it. */
export function AdjustmentBanner(): ReactNode {
  const formatter = useFormatter();
  const { today, formatKcal } = formatter;
  const currentKcal = useDailyTarget(today).kcal;
  const [target] = useAdjustedTargets(1);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (target?.kcal !== currentKcal) return null;

  const changeKcal = target.kcal - target.adjustment.previousKcal;
  if (changeKcal === 0 || countDaysBetween(target.date, today) >= VISIBLE_DAY_COUNT) return null;

  return (
    <>
      <Banner
        icon={Flame}
        title={`Target ${changeKcal < 0 ? 'down' : 'up'} ${formatKcal(Math.abs(changeKcal))}.`}
        message={`${describeAdjustment(target.adjustment, formatter)}.`}
        action={{ label: 'See why', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <AdjustmentSheet target={target} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
