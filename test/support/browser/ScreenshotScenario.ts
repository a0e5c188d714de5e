import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import type { Page } from 'playwright-core';

import type { TestUser } from '../testUser';
import type { AppPageOptions } from './appPage';

export interface ScreenshotScenario extends Pick<AppPageOptions, 'now' | 'device'> {
  /** `<screen>.<state>`, in kebab case. */
  name: string;
  /** `new` has not completed onboarding, `empty` has, and `demo` has six months of history. */
  account: 'signedOut' | 'new' | 'empty' | 'demo';
  /** Pushed to the account before the app opens. */
  drafts?: ChangeDraft[];
  /** Goes from the first screen to the state, and waits until the state is visible. */
  prepare: (page: Page, user: TestUser) => Promise<void>;
}
