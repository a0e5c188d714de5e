// Usage: npm run capture:screenshots -- [name prefix ...] [--small] [--imperial]
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { draftOnboarding, draftProfileEdit } from '@workout-meal-log/test/builders/profile';
import { assertAccessibleNames } from '@workout-meal-log/test/support/browser/accessibility';
import { BROWSER_CLOCK, openAppPage } from '@workout-meal-log/test/support/browser/appPage';
import { waitForThumbnails } from '@workout-meal-log/test/support/browser/exercisePicker';
import type { ScreenshotScenario } from '@workout-meal-log/test/support/browser/ScreenshotScenario';
import {
  launchBrowser,
  type PreviewAddresses,
  startTestPreview,
} from '@workout-meal-log/test/support/browser/testPreview';
import { createTestUser, pushDrafts, type TestUser } from '@workout-meal-log/test/support/testUser';
import { forEachAsync, invariant, retry } from 'es-toolkit';
import type { Browser, Page } from 'playwright-core';

const SCENARIO_DIRECTORY = new URL('../test/screenshots/', import.meta.url);
const OUTPUT_DIRECTORY = 'screenshots';
const THEMES = ['dark', 'light'] as const;
const THEME_EVENT_DELAY_MS = 200;
const THEME_RETRY_COUNT = 10;
const REPAINT_DELAY_MS = 1200;
const CONCURRENT_PAGE_COUNT = 2;

const { values: flags, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: { small: { type: 'boolean' }, imperial: { type: 'boolean' } },
});

async function loadScenarios(): Promise<ScreenshotScenario[]> {
  const scenarios: ScreenshotScenario[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const scenarioModule = (await import(new URL(fileName, SCENARIO_DIRECTORY).href)) as {
      scenarios: ScreenshotScenario[];
    };
    scenarios.push(...scenarioModule.scenarios);
  }
  if (namePrefixes.length === 0) return scenarios;
  return scenarios.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}

async function createAccount(
  apiUrl: string,
  { account, drafts = [], now }: ScreenshotScenario,
): Promise<TestUser> {
  const demo = account === 'demo' ? { ...BROWSER_CLOCK, ...(now && { now }) } : undefined;
  const user = await createTestUser(apiUrl, { demo });
  const accountDrafts = account === 'empty' ? [...draftOnboarding(), ...drafts] : [...drafts];
  if (flags.imperial) accountDrafts.push(draftProfileEdit({ units: 'imperial' }));
  await pushDrafts(user, accountDrafts);
  return user;
}

/** Chromium drops the change event when a screen with a timer reads the theme first. */
async function switchToLightTheme(page: Page): Promise<void> {
  const text = page.locator('div[dir=auto], h1').first();
  const readTextColor = (): Promise<string> =>
    text.evaluate((element) => getComputedStyle(element).color);
  const darkTextColor = await readTextColor();
  await retry(async () => {
    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_EVENT_DELAY_MS);
    }
    invariant((await readTextColor()) !== darkTextColor, 'The page kept its dark theme');
  }, THEME_RETRY_COUNT);
}

async function captureScenario(
  browser: Browser,
  addresses: PreviewAddresses,
  scenario: ScreenshotScenario,
): Promise<void> {
  const user = await createAccount(addresses.apiUrl, scenario);
  const page = await openAppPage(browser, addresses.previewUrl, {
    ...scenario,
    session: scenario.account === 'signedOut' ? undefined : user.session,
    context: {
      colorScheme: THEMES[0],
      deviceScaleFactor: 2,
      ...(flags.small && { viewport: { width: 360, height: 640 } }),
      ...(flags.imperial && { locale: 'en-US' }),
    },
  });

  try {
    await scenario.prepare(page, user);
    await assertAccessibleNames(page);
    for (const colorScheme of THEMES) {
      if (colorScheme === 'light') await switchToLightTheme(page);
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await waitForThumbnails(page);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scenario.name}.${colorScheme}.png` });
    }
    console.log(`Captured ${scenario.name}`);
  } catch (error) {
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/failed/${scenario.name}.png` });
    console.error(`Failed ${scenario.name}: ${String(error)}`);
    process.exitCode = 1;
  } finally {
    const errorMessages = (await page.consoleMessages()).filter(
      (message) => message.type() === 'error',
    );
    for (const message of errorMessages) console.error(`  Console error: ${message.text()}`);
    await page.close();
  }
}

const scenarios = await loadScenarios();
const preview = await startTestPreview();
const browser = await launchBrowser();
try {
  await forEachAsync(
    scenarios,
    (scenario) => captureScenario(browser, preview.addresses, scenario),
    { concurrency: CONCURRENT_PAGE_COUNT },
  );
} finally {
  await browser.close();
  await preview.stop();
}
