import {
  CALORIE_FLOOR_KCAL,
  findDeficitRestriction,
  type TargetInputs,
  type TargetProjection,
} from '@workout-meal-log/domain/targets';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { RESTRICTION_EXPLANATIONS } from './describeAdjustment';

interface SafetyNoticeProps {
  inputs: TargetInputs;
  targetKcal: number;
  projection: TargetProjection;
}

/** Explains the safety rule that overrides the user's pace or ends the projection, if one does. */
export function SafetyNotice({ inputs, targetKcal, projection }: SafetyNoticeProps): ReactNode {
  const { goal, sex } = inputs.profile;
  const paceRestriction = goal === 'lose' ? findDeficitRestriction(inputs) : null;

  if (paceRestriction) {
    return (
      <Banner
        icon={ShieldCheck}
        title="Weight loss is paused."
        message={RESTRICTION_EXPLANATIONS[paceRestriction]}
      />
    );
  }
  if (projection.restriction) {
    return (
      <Banner
        icon={ShieldCheck}
        title="The projection levels off."
        message={RESTRICTION_EXPLANATIONS[projection.restriction]}
      />
    );
  }
  if (targetKcal <= CALORIE_FLOOR_KCAL[sex]) {
    return (
      <Banner
        icon={ShieldCheck}
        title="This is your lowest target."
        message="The app never goes below it, so you may lose weight more slowly than your pace."
      />
    );
  }
  return null;
}
