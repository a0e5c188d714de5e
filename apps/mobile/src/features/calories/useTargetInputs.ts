import type { TargetInputs } from '@workout-meal-log/domain/targets';

import { useProfile } from '../../account/useProfile';
import { useFormatter } from '../../formatting/FormatterContext';
import { useLatestTrend } from '../body';

/** Returns today's inputs of the target formula. */
export function useTargetInputs(): TargetInputs {
  const profile = useProfile();
  const { today } = useFormatter();
  const weightKg = useLatestTrend().at(-1)?.trendKg ?? profile.startWeightKg;
  return { profile, weightKg, date: today };
}
