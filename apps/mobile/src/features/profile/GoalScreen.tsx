import { draftSave, hasEffect } from '@workout-meal-log/domain/changes';
import type { Profile } from '@workout-meal-log/domain/profile';
import { computeFormulaTarget } from '@workout-meal-log/domain/targets';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useCommit } from '../../account/useCommit';
import { useProfile } from '../../account/useProfile';
import { FormActions } from '../../components/form/FormActions';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { draftTargetReplacement, useTargetInputs } from '../calories';
import { ActivityOptions } from './ActivityOptions';
import { GoalFields } from './GoalFields';

export function GoalScreen(): ReactNode {
  const { log } = useAccount();
  const profile = useProfile();
  const currentInputs = useTargetInputs();
  const { commit, commitError } = useCommit();
  const [edits, setEdits] = useState<Partial<Profile>>({});

  const inputs = { ...currentInputs, profile: { ...profile, ...edits } };
  const profileDraft = draftSave('profile', profile, inputs.profile);
  const isEdited = hasEffect(profileDraft);
  const { discardPrompt, closeForm } = useDiscardGuard(isEdited);

  function saveGoal(): void {
    const targetDrafts = draftTargetReplacement(log, computeFormulaTarget(inputs), 'formula');
    const drafts = isEdited ? [profileDraft, ...targetDrafts] : [];
    if (commit(drafts, { confirmation: 'Goal and calorie target saved' })) closeForm();
  }

  return (
    <Screen
      header={<NavigationBar title="Goal" />}
      footer={<FormActions onSave={saveGoal} errorMessage={commitError} />}
    >
      <GoalFields inputs={inputs} onChange={(fields) => setEdits({ ...edits, ...fields })} />
      <SectionHeader title="Activity level" />
      <ActivityOptions
        value={inputs.profile.activity}
        onChange={(activity) => setEdits({ ...edits, activity })}
      />
      {discardPrompt}
    </Screen>
  );
}
