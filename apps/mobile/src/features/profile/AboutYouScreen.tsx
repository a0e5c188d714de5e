import { draftSave, hasEffect } from '@workout-meal-log/domain/changes';
import { computeFormulaTarget } from '@workout-meal-log/domain/targets';
import { pickBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useCommit } from '../../account/useCommit';
import { useProfile } from '../../account/useProfile';
import { FormActions } from '../../components/form/FormActions';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { SectionFootnote } from '../../components/SectionHeader';
import { useFormatter } from '../../formatting/FormatterContext';
import { useLatestTrend } from '../body';
import { draftTargetReplacement, readBaseTarget } from '../calories';
import { AboutYouFields } from './AboutYouFields';
import type { AboutYou } from './aboutYouForm';
import { useAboutYouForm } from './useAboutYouForm';

export function AboutYouScreen(): ReactNode {
  const { log } = useAccount();
  const profile = useProfile();
  const [initialProfile] = useState(profile);
  const { today } = useFormatter();
  const trendWeightKg = useLatestTrend().at(-1)?.trendKg;
  const { commit, commitError } = useCommit();
  const { control, handleSubmit, formState } = useAboutYouForm(initialProfile);
  const { discardPrompt, closeForm } = useDiscardGuard(formState.isDirty);

  function saveProfile(aboutYou: AboutYou): void {
    // An untouched field must not revert a change that was pulled while the form was open.
    const edits = pickBy(aboutYou, (value, field) => value !== initialProfile[field]);
    const newProfile = { ...profile, ...edits };
    const drafts = [draftSave('profile', profile, newProfile)];
    const hasManualTarget = readBaseTarget(log.database, today)?.reason === 'manual';
    if (drafts.some(hasEffect) && !hasManualTarget) {
      const weightKg = trendWeightKg ?? newProfile.startWeightKg;
      const target = computeFormulaTarget({ profile: newProfile, weightKg, date: today });
      drafts.push(...draftTargetReplacement(log, target, 'formula'));
    }
    if (commit(drafts, { confirmation: 'Profile saved' })) closeForm();
  }

  return (
    <Screen
      header={<NavigationBar title="About you" />}
      footer={<FormActions onSave={handleSubmit(saveProfile)} errorMessage={commitError} />}
    >
      <AboutYouFields control={control} weightLabel="Starting weight" />
      <SectionFootnote>
        A change here updates your calorie target from today, unless you set the target yourself.
      </SectionFootnote>
      {discardPrompt}
    </Screen>
  );
}
