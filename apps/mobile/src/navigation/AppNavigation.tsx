import { QueryClientProvider } from '@tanstack/react-query';
import { PROFILE_ID } from '@workout-meal-log/domain/profile';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccountContext, useAccountManager } from '../account/AccountContext';
import { useLogQuery, useRow } from '../account/useLogQuery';
import { ProfileContext } from '../account/useProfile';
import { FailureScreen } from '../components/FailureScreen';
import { FormatterProvider } from '../formatting/FormatterContext';
import { readSyncCursor } from '../sync/syncCursor';
import { RootStack } from './RootStack';

function SignedInNavigation(): ReactNode {
  const profile = useRow('profile', PROFILE_ID);
  const hasCompletedFirstPull = useLogQuery({
    key: ['hasCompletedFirstPull'],
    dependsOn: ['changes'],
    read: (database) => readSyncCursor(database).hasCompletedFirstPull,
  });
  // Only a full pull shows whether the account already has a profile.
  const stageAfterFirstPull = profile ? 'main' : 'onboarding';

  return (
    <ProfileContext value={profile}>
      <FormatterProvider unitSystem={profile?.units}>
        <RootStack stage={hasCompletedFirstPull ? stageAfterFirstPull : 'firstSync'} />
      </FormatterProvider>
    </ProfileContext>
  );
}

/** Selects the screens for the account's state, and provides the account to them. */
export function AppNavigation(): ReactNode {
  const { state, restoreSession } = useAccountManager();
  const accountState = useStore(state);

  switch (accountState.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <FailureScreen
          title="Your log could not be opened"
          message="Nothing was changed. Check that your phone has free storage."
          onRetry={() => void restoreSession()}
        />
      );
    case 'signedOut':
      return (
        <FormatterProvider>
          <RootStack stage="signIn" />
        </FormatterProvider>
      );
    case 'signedIn':
      return (
        <AccountContext value={accountState.account}>
          <QueryClientProvider client={accountState.account.queryClient}>
            <SignedInNavigation />
          </QueryClientProvider>
        </AccountContext>
      );
  }
}
