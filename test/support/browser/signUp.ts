import type { SentCode } from '@workout-meal-log/dev/server/fakeMailer';
import type { Page } from 'playwright-core';

import { fillField, findVisibleText, pressButton, selectOption } from './appPage';

const ONBOARDING_STEP_COUNT = 6;
const ABOUT_YOU_STEP_NUMBER = 2;
const HEALTH_STEP_NUMBER = 5;

export async function signInWithEmail(page: Page, apiUrl: string, email: string): Promise<void> {
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await findVisibleText(page, 'Check your email').waitFor();

  const sentCodes = (await (await fetch(`${apiUrl}/dev/sent-codes`)).json()) as SentCode[];
  const code = sentCodes.findLast((sentCode) => sentCode.email === email)?.code;
  await fillField(page, 'Sign-in code', String(code));
}

const METRIC_ANSWERS = { Height: '180', 'Current weight': '80' };
const IMPERIAL_ANSWERS = { Height: '5', Inches: '11', 'Current weight': '176' };

async function answerAboutYou(page: Page): Promise<void> {
  await selectOption(page, 'Male');
  await fillField(page, 'Birth year', '1993');
  const isImperial = await page.getByRole('textbox', { name: 'Inches' }).isVisible();
  for (const [label, text] of Object.entries(isImperial ? IMPERIAL_ANSWERS : METRIC_ANSWERS)) {
    await fillField(page, label, text);
  }
}

/** Answers as a man of 180 cm and 80 kg who was born in 1993. */
export async function advanceOnboarding(page: Page, targetStepNumber: number): Promise<void> {
  for (let stepNumber = 1; stepNumber < targetStepNumber; stepNumber++) {
    if (stepNumber === ABOUT_YOU_STEP_NUMBER) await answerAboutYou(page);
    await pressButton(page, stepNumber === HEALTH_STEP_NUMBER ? 'Not now' : 'Continue');
  }
  await findVisibleText(page, `${targetStepNumber} of ${ONBOARDING_STEP_COUNT}`).waitFor();
}

export async function completeOnboarding(page: Page): Promise<void> {
  await advanceOnboarding(page, ONBOARDING_STEP_COUNT);
  await pressButton(page, 'Start logging');
}
