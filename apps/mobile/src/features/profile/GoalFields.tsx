import { GOALS, type Profile } from '@workout-meal-log/domain/profile';
import {
  computeFormulaTarget,
  computeSignedPaceKgPerWeek,
  findDeficitRestriction,
  predictRateKgPerWeek,
  type TargetInputs,
} from '@workout-meal-log/domain/targets';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { OptionCard } from '../../components/form/OptionCard';
import { SectionFootnote } from '../../components/SectionHeader';
import { AdaptiveRow, Column, Row } from '../../components/Stack';
import { Statistic } from '../../components/Statistic';
import { type Formatter, useFormatter } from '../../formatting/FormatterContext';
import { LIMIT_EXPLANATIONS } from '../calories';
import { PaceSlider } from './PaceSlider';
import { formatHeight, GOAL_LABELS } from './profileText';

const PREVIEW_WEEK_COUNT = 6;
const PACE_TOLERANCE_KG_PER_WEEK = 0.01;
const GOAL_ICONS = { lose: TrendingDown, maintain: MoveRight, gain: TrendingUp };

function explainTarget(inputs: TargetInputs, rateKgPerWeek: number, formatter: Formatter): string {
  const restriction = findDeficitRestriction(inputs);
  if (inputs.profile.goal === 'lose' && restriction) return LIMIT_EXPLANATIONS[restriction];
  if (rateKgPerWeek > computeSignedPaceKgPerWeek(inputs) + PACE_TOLERANCE_KG_PER_WEEK) {
    return LIMIT_EXPLANATIONS.floor;
  }
  const height = formatHeight(inputs.profile.heightCm, formatter);
  return `An estimate from ${formatter.formatWeight(inputs.weightKg)}, ${height} and your activity level.`;
}

interface GoalFieldsProps {
  inputs: TargetInputs;
  onChange: (fields: Partial<Pick<Profile, 'goal' | 'paceKgPerWeek'>>) => void;
}

/** The goal and pace, with the target that they give. */
export function GoalFields({ inputs, onChange }: GoalFieldsProps): ReactNode {
  const formatter = useFormatter();
  const { profile, weightKg } = inputs;
  const { kcal } = computeFormulaTarget(inputs);
  const rateKgPerWeek = predictRateKgPerWeek(inputs, kcal);
  const projectedWeightKg = weightKg + rateKgPerWeek * PREVIEW_WEEK_COUNT;

  return (
    <>
      <Row role="radiogroup" aria-label="Goal" gap="sm" align="stretch">
        {GOALS.map((goal) => (
          <OptionCard
            key={goal}
            label={GOAL_LABELS[goal]}
            icon={GOAL_ICONS[goal]}
            isSelected={goal === profile.goal}
            onPress={() => onChange({ goal })}
          />
        ))}
      </Row>
      <Card>
        <Column gap="xxl">
          {profile.goal !== 'maintain' && (
            <PaceSlider
              paceKgPerWeek={profile.paceKgPerWeek}
              onChange={(paceKgPerWeek) => onChange({ paceKgPerWeek })}
            />
          )}
          <AdaptiveRow gap="sm">
            <Column flex={1}>
              <Statistic tone="calories" label="Daily target" value={formatter.formatKcal(kcal)} />
            </Column>
            <Column flex={1}>
              <Statistic
                tone="body"
                label={`In ${PREVIEW_WEEK_COUNT} weeks`}
                value={formatter.formatWeight(projectedWeightKg, { fractionDigits: 1 })}
              />
            </Column>
          </AdaptiveRow>
        </Column>
      </Card>
      <SectionFootnote>{explainTarget(inputs, rateKgPerWeek, formatter)}</SectionFootnote>
    </>
  );
}
