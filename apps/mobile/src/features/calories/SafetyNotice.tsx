import {
  CALORIE_FLOOR_KCAL,
  findDeficitRestriction,
  predictRateKgPerWeek,
  type TargetInputs,
  type TargetProjection,
} from '@workout-meal-log/domain/targets';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { LIMIT_EXPLANATIONS } from './describeAdjustment';

// A smaller predicted loss results from rounding or from the daily movement of the trend.
const DEFICIT_RATE_KG_PER_WEEK = -0.05;

interface SafetyNoticeProps {
  inputs: TargetInputs;
  targetKcal: number;
  projection: TargetProjection;
}

interface Notice {
  title: string;
  message: string;
}

function findNotice({ inputs, targetKcal, projection }: SafetyNoticeProps): Notice | null {
  const { goal, sex } = inputs.profile;
  const restriction = findDeficitRestriction(inputs);

  if (restriction && predictRateKgPerWeek(inputs, targetKcal) < DEFICIT_RATE_KG_PER_WEEK) {
    const message = `${LIMIT_EXPLANATIONS[restriction]} Tap Edit for the suggested target.`;
    return { title: 'This target is low for you.', message };
  }
  if (restriction && goal === 'lose') {
    return { title: 'Weight loss is paused.', message: LIMIT_EXPLANATIONS[restriction] };
  }
  if (projection.restriction && !restriction) {
    return {
      title: 'The projection levels off.',
      message: LIMIT_EXPLANATIONS[projection.restriction],
    };
  }
  if (goal === 'lose' && targetKcal <= CALORIE_FLOOR_KCAL[sex]) {
    return { title: 'This is your lowest target.', message: LIMIT_EXPLANATIONS.floor };
  }
  return null;
}

/** Explains the safety rule that overrides the user's pace or ends the projection, if one does. */
export function SafetyNotice(props: SafetyNoticeProps): ReactNode {
  const notice = findNotice(props);
  return notice && <Banner icon={ShieldCheck} {...notice} />;
}
