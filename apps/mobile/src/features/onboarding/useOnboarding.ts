import { draftCreate } from '@workout-meal-log/domain/changes';
import { type Profile, PROFILE_ID } from '@workout-meal-log/domain/profile';
import { computeFormulaTarget, type TargetInputs } from '@workout-meal-log/domain/targets';
import { toStoredValue, UNITS } from '@workout-meal-log/domain/units';
import { useState } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useCommit } from '../../account/useCommit';
import { useFormatter } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';
import { draftTodayTarget } from '../calories';
import type { AboutYou } from '../profile';

const DEFAULT_PACE_KG_PER_WEEK = { metric: 0.5, imperial: toStoredValue(1, UNITS.pound) };

interface Answers extends Pick<Profile, 'units' | 'activity' | 'goal'> {
  aboutYou: AboutYou | null;
  /** Absent until the user moves the slider. */
  paceKgPerWeek?: number;
}

export interface Onboarding {
  answers: Answers;
  updateAnswers: (fields: Partial<Answers>) => void;
  /** `null` until `answers.aboutYou` is set. */
  targetInputs: TargetInputs | null;
  /** Commits the profile and the first target, which ends onboarding. */
  saveProfile: () => void;
  saveError: string | null;
}

function buildProfile({ aboutYou, ...answers }: Answers, timeZone: string): Profile | null {
  if (!aboutYou) return null;
  return {
    id: PROFILE_ID,
    paceKgPerWeek: DEFAULT_PACE_KG_PER_WEEK[answers.units],
    ...answers,
    ...aboutYou,
    figure: aboutYou.sex,
    targetMode: 'followWeight',
    timeZone,
  };
}

export function useOnboarding(): Onboarding {
  const { log } = useAccount();
  const { localization } = useServices();
  const { today, timeZone } = useFormatter();
  const { commit, commitError } = useCommit();
  const [answers, setAnswers] = useState<Answers>({
    units: localization.defaultUnits,
    aboutYou: null,
    activity: 'light',
    goal: 'maintain',
  });

  const profile = buildProfile(answers, timeZone);
  const targetInputs = profile && { profile, weightKg: profile.startWeightKg, date: today };

  function saveProfile(): void {
    if (!targetInputs) return;
    commit([
      draftCreate('profile', targetInputs.profile),
      draftTodayTarget(log, computeFormulaTarget(targetInputs), 'formula'),
    ]);
  }

  return {
    answers,
    updateAnswers: (fields) => setAnswers({ ...answers, ...fields }),
    targetInputs,
    saveProfile,
    saveError: commitError,
  };
}
