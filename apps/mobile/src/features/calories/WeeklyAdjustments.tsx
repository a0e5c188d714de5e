import { useNavigation } from '@react-navigation/native';
import { measureCoverage } from '@workout-meal-log/domain/body';
import { addDays } from '@workout-meal-log/domain/dates';
import {
  CALORIE_FLOOR_KCAL,
  findDeficitRestriction,
  getNextMonday,
  MAX_FORMULA_DEVIATION_KCAL,
  MAX_WEEKLY_CHANGE_KCAL,
  selectObservedPoints,
} from '@workout-meal-log/domain/targets';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';

import { useProfile } from '../../account/useProfile';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { SectionFootnote, SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../formatting/FormatterContext';
import { NeedMoreWeighInsCard, useLatestTrend } from '../body';
import { AdjustmentHistory } from './AdjustmentHistory';
import { useTargetInputs } from './useTargetInputs';

function FixedTargetCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={Pin} />}
        title="Your target is fixed"
        subtitle="Let it follow your weight instead"
        onPress={() => navigation.navigate('CalorieTarget')}
      />
    </ListCard>
  );
}

export function WeeklyAdjustments({ targetKcal }: { targetKcal: number }): ReactNode {
  const { targetMode, sex } = useProfile();
  const { today, formatDate, formatKcal } = useFormatter();
  const nextMonday = getNextMonday(today);
  const trend = useLatestTrend();
  const coverage = measureCoverage(selectObservedPoints(trend, nextMonday));
  // Early in the week, half of the next adjustment's window is still ahead. The last two weeks
  // tell whether the user weighs in often enough to fill it.
  const recentCoverage = measureCoverage(selectObservedPoints(trend, addDays(today, 1)));
  const restriction = findDeficitRestriction(useTargetInputs());
  const interimText = restriction
    ? 'Until then, each Monday only raises it if it is below maintenance.'
    : `Until then it stays at ${formatKcal(targetKcal)}.`;

  if (targetMode === 'fixed') {
    return (
      <>
        <SectionHeader title="Weekly adjustments" detail="Off" />
        <FixedTargetCard />
        <AdjustmentHistory />
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title="Weekly adjustments"
        detail={`Next on ${formatDate(nextMonday, 'short')}`}
      />
      {!recentCoverage.isSufficient && (
        <NeedMoreWeighInsCard
          coverage={coverage}
          message={`With four in two weeks, spread over a week or more, your target can follow your weight. ${interimText}`}
        />
      )}
      <AdjustmentHistory />
      <SectionFootnote>
        Each Monday your target moves by up to {formatKcal(MAX_WEEKLY_CHANGE_KCAL)} to keep your
        pace. It stays within {formatKcal(MAX_FORMULA_DEVIATION_KCAL)} of the suggested target and
        never goes below {formatKcal(CALORIE_FLOOR_KCAL[sex])}.
      </SectionFootnote>
    </>
  );
}
