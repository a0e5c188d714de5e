import { randomUUID } from 'node:crypto';

import { afterEach } from '@jest/globals';
import { act, render, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '@workout-meal-log/dev/createFakeServices';
import type { Session } from '@workout-meal-log/domain/api';
import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import type { Profile } from '@workout-meal-log/domain/profile';
import { App } from '@workout-meal-log/mobile/src/App';
import { navigationRef } from '@workout-meal-log/mobile/src/navigation/RootStack';
import {
  type AppRuntime,
  createAppRuntime,
} from '@workout-meal-log/mobile/src/runtime/createAppRuntime';
import { writeStoredSession } from '@workout-meal-log/mobile/src/runtime/storedSession';
import type { AppServices } from '@workout-meal-log/mobile/src/services/AppServices';
import { applyPullResponse } from '@workout-meal-log/mobile/src/sync/applyServerResponse';
import { invariant } from 'es-toolkit';

import { buildPullResponse } from '../../builders/changes';
import { draftOnboarding } from '../../builders/profile';
import { createTestLog } from '../testLog';
import { createTestServices, type TestServiceOptions, type TestServices } from '../testServices';
import { openTestCatalog } from './testCatalog';

export const TEST_SESSION: Session = {
  token: 'test-token',
  userId: randomUUID(),
  email: 'user@example.com',
  signInMethod: 'email',
};

interface RenderOptions extends TestServiceOptions {
  locale?: string;
  /** Replaces single services. */
  services?: Partial<AppServices>;
}

interface SignedInRenderOptions extends RenderOptions {
  /** `null` gives an account that has not completed onboarding. */
  profile?: Partial<Profile> | null;
  /** Stored as if they had been pulled from the server. */
  drafts?: ChangeDraft[];
}

const runtimes: AppRuntime[] = [];

afterEach(async () => {
  for (const { accountManager } of runtimes.splice(0)) await act(accountManager.signOut);
});

async function startApp(testServices: TestServices, options: RenderOptions): Promise<AppRuntime> {
  const runtime = createAppRuntime({
    ...createFakeServices(testServices, options.locale ?? 'en-GB', openTestCatalog),
    ...options.services,
  });
  runtimes.push(runtime);
  render(<App runtime={runtime} />);
  await waitFor(() =>
    invariant(
      navigationRef.isReady(),
      `The app did not start: ${String(testServices.reportedErrors)}`,
    ),
  );
  return runtime;
}

export async function renderSignedOutApp(options: RenderOptions = {}): Promise<TestServices> {
  const services = createTestServices(options);
  await startApp(services, options);
  return services;
}

/** Renders the whole app at Today, on real SQLite and without a server. */
export async function renderApp({ profile, drafts = [], ...options }: SignedInRenderOptions = {}) {
  const services = createTestServices(options);
  const { database } = await services.openLogDatabase(TEST_SESSION.userId);
  const allDrafts = profile === null ? drafts : [...draftOnboarding(profile), ...drafts];
  applyPullResponse(createTestLog({ database }), buildPullResponse(allDrafts));
  await writeStoredSession(services.tokenStore, TEST_SESSION);

  const { accountManager } = await startApp(services, options);
  const state = accountManager.state.getState();
  invariant(state.status === 'signedIn', `Expected the status signedIn, received ${state.status}`);
  return { ...state.account, device: services.device, services };
}

/** Opens a route without tapping through the screens that lead to it. */
export async function openRoute<Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params?: ReactNavigation.RootParamList[Name],
): Promise<void> {
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}
