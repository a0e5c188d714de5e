import { DEFAULT_DEVICE_STATE } from '@workout-meal-log/dev/fakeDevice';
import type { ErrorCode } from '@workout-meal-log/domain/api';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { addDays, toLocalDateTime } from '@workout-meal-log/domain/dates';
import { noop } from 'es-toolkit';
import type { Page, Route } from 'playwright-core';

import { buildPlannedWorkout } from '../builders/plans';
import { buildLiftStep } from '../builders/player';
import {
  BROWSER_CLOCK,
  fillField,
  findVisibleText,
  openTab,
  pressButton,
  setDeviceState,
} from '../support/browser/appPage';
import { restartWithTier, sendChatMessage } from '../support/browser/coach';
import { advanceClock } from '../support/browser/player';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';
import { setTrialMessagesUsed } from '../support/entitlementsClient';
import type { TestUser } from '../support/testUser';

const MEAL_REQUEST = 'Two eggs and toast';
const PLAN_REQUEST = 'Plan next week: two runs and a strength day';
const EXERCISE_QUESTION = 'How do I bench press?';

const today = toLocalDateTime(BROWSER_CLOCK.now, BROWSER_CLOCK.timeZone).date;
const planDrafts = [today, addDays(today, 4)].map((date) =>
  draftCreate('plannedWorkout', buildPlannedWorkout({ date, steps: [buildLiftStep(1)] })),
);

function createScenario(
  name: string,
  prepare: ScreenshotScenario['prepare'],
  options: Partial<ScreenshotScenario> = {},
): ScreenshotScenario {
  return { name, account: 'empty', prepare, ...options };
}

async function askCoach(page: Page, ...texts: string[]) {
  for (const [index, text] of texts.entries()) {
    await sendChatMessage(page, text);
    await page
      .getByLabel(/^Coach: /)
      .nth(index)
      .waitFor();
  }
}

/** Accepts a meal, then sends a message whose request `handleRequest` answers. */
async function sendInterceptedMessage(page: Page, handleRequest: (route: Route) => unknown) {
  await askCoach(page, MEAL_REQUEST);
  await pressButton(page, 'Accept');
  await page.route('**/api/coach/messages', handleRequest);
  await sendChatMessage(page, 'What should I have for dinner to reach my protein target?');
}

/** Adds the attribution that the server gives a comparison of Garmin workouts. */
async function compareWithAttribution(page: Page) {
  await page.route('**/api/coach/messages', async (route) => {
    const response = await route.fetch();
    const attribution = '"attribution":"Includes data from Garmin Forerunner 265."';
    const body = (await response.text()).replace('"kind":"comparison"', `$&,${attribution}`);
    await route.fulfill({ contentType: 'application/json', body });
  });
  await askCoach(page, 'Did sleep affect my last run?');
}

function createFailureScenario(name: string, code: ErrorCode): ScreenshotScenario {
  return createScenario(name, async (page, user) => {
    if (code === 'dailyLimitReached') await restartWithTier(page, user, 'coach');
    await sendInterceptedMessage(page, (route) =>
      route.fulfill({ status: 503, json: { code, message: name } }),
    );
    await findVisibleText(page, 'Retry').waitFor();
  });
}

async function openPhotoSheet(page: Page, user: TestUser, tab = 'Food') {
  await restartWithTier(page, user, 'coach');
  await openTab(page, tab);
  await pressButton(page, 'Photograph your plate');
}

async function takePhoto(page: Page, user: TestUser, tab?: string) {
  await openPhotoSheet(page, user, tab);
  await pressButton(page, 'Take photo');
}

async function finishPlannedWorkout(page: Page, user: TestUser) {
  await restartWithTier(page, user, 'coach');
  await openTab(page, 'Today');
  await pressButton(page, 'Start');
  await advanceClock(page, 480);
  await pressButton(page, 'Complete set');
  await pressButton(page, 'Finish workout');
}

export const scenarios: ScreenshotScenario[] = [
  createScenario('coach.empty', async (page) => {
    await openTab(page, 'Coach');
    await findVisibleText(page, 'What can I help with?').waitFor();
  }),
  createScenario('coach.loading', async (page) => {
    await page.route('**/api/coach/messages', noop);
    await openTab(page, 'Coach');
  }),
  createScenario('coach.history-failed', async (page) => {
    await page.route('**/api/coach/messages', (route) => route.abort('aborted'));
    await openTab(page, 'Coach');
    await findVisibleText(page, 'Try again').waitFor();
  }),
  createScenario('coach.long-names', (page) =>
    askCoach(
      page,
      'How do I do a dumbbell Romanian deadlift?',
      'Spaghetti bolognese with parmesan, garlic bread and strawberries',
    ),
  ),
  createScenario(
    'coach.outdated',
    async (page) => {
      await askCoach(page, 'Make today’s workout easier', 'Move today’s workout to tomorrow');
      await page.getByRole('button', { name: 'Accept' }).last().click();
      await findVisibleText(page, 'Not applied').waitFor();
    },
    { drafts: planDrafts },
  ),
  createScenario('coach.plan', (page) => askCoach(page, PLAN_REQUEST)),
  createScenario('coach.proposed-workout', async (page) => {
    await askCoach(page, PLAN_REQUEST);
    await pressButton(page, /exercises/);
  }),
  createScenario('coach.accepted', async (page) => {
    await askCoach(page, MEAL_REQUEST, EXERCISE_QUESTION);
    await pressButton(page, 'Accept');
  }),
  createScenario('coach.change-food', async (page) => {
    await askCoach(page, MEAL_REQUEST);
    await pressButton(page, 'Change');
  }),
  createScenario('coach.workout-and-weight', async (page) => {
    await askCoach(page, 'I did an hour of jiu-jitsu', 'I weigh 79.6 kg');
    await fillField(page, 'Message', 'Move my long run to Sunday and make it a little shorter');
  }),
  createScenario('coach.comparison', (page) => askCoach(page, 'Did sleep affect my last run?'), {
    account: 'demo',
  }),
  createScenario('coach.comparison-garmin', compareWithAttribution, { account: 'demo' }),
  createScenario('coach.sending', (page) => sendInterceptedMessage(page, noop)),
  createFailureScenario('coach.timeout', 'coachTimeout'),
  createFailureScenario('coach.refused', 'coachRefused'),
  createFailureScenario('coach.daily-limit', 'dailyLimitReached'),
  createScenario('coach.offline', async (page) => {
    await askCoach(page, MEAL_REQUEST, EXERCISE_QUESTION);
    await setDeviceState(page, { isOnline: false });
    await pressButton(page, 'Accept');
  }),
  createScenario('coach.locked', async (page, user) => {
    await setTrialMessagesUsed(user, 8);
    await askCoach(page, 'How much protein is left today?', EXERCISE_QUESTION);
    await findVisibleText(page, 'Get Coach').waitFor();
  }),
  createScenario('coach.locked-connect', async (page, user) => {
    await restartWithTier(page, user, 'connect');
    await openTab(page, 'Coach');
    await findVisibleText(page, 'A coach that knows your log').waitFor();
  }),
  createScenario('coach.photo', async (page, user) => {
    await takePhoto(page, user, 'Coach');
    await findVisibleText(page, /^Accept$/).waitFor();
  }),
  createScenario(
    'coach.adjustment',
    async (page, user) => {
      await finishPlannedWorkout(page, user);
      await pressButton(page, 'Done');
      await openTab(page, 'Coach');
      await findVisibleText(page, 'Plan update').waitFor();
    },
    { drafts: planDrafts },
  ),
  createScenario(
    'workout-summary.adjustment',
    async (page, user) => {
      await finishPlannedWorkout(page, user);
      await page.getByRole('button', { name: 'Accept' }).scrollIntoViewIfNeeded();
    },
    { drafts: planDrafts },
  ),
  createScenario(
    'workout-summary.no-adjustment',
    async (page, user) => {
      await finishPlannedWorkout(page, user);
      await findVisibleText(page, /^I compared/).waitFor();
    },
    { drafts: planDrafts.slice(0, 1) },
  ),
  createScenario('plate-photo.source', openPhotoSheet),
  createScenario('plate-photo.denied', takePhoto, {
    device: { permissions: { ...DEFAULT_DEVICE_STATE.permissions, camera: 'denied' } },
  }),
  createScenario('plate-photo.offline', async (page, user) => {
    await openPhotoSheet(page, user);
    await setDeviceState(page, { isOnline: false });
  }),
  createScenario('plate-photo.loading', async (page, user) => {
    await page.route('**/api/photos/*', noop);
    await takePhoto(page, user);
    await findVisibleText(page, 'Looking at your plate').waitFor();
  }),
  createScenario('plate-photo.failed', async (page, user) => {
    await page.route('**/api/photos/*', (route) => route.abort('aborted'));
    await takePhoto(page, user);
    await findVisibleText(page, 'Retry').waitFor();
  }),
  createScenario('plate-photo.estimate', async (page, user) => {
    await takePhoto(page, user);
    await findVisibleText(page, 'On your plate').waitFor();
  }),
];
