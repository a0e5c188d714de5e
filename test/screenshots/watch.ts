import { FAKE_WATCH_LINKS } from '@workout-meal-log/dev/fakeWatch/fakeWatchState';
import { kebabCase } from 'es-toolkit';

import { CORE_PLAN, TRACK_PLAN, UPPER_BODY_PLAN } from '../builders/playerPlans';
import { openConnections, pressButton } from '../support/browser/appPage';
import { draftTodaysPlan } from '../support/browser/player';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';
import { buildWatchDevice, pressWatchButtons, WORKBENCH_VIEWPORT } from '../support/browser/watch';

const rowScenarios = FAKE_WATCH_LINKS.map((link): ScreenshotScenario => ({
  name: `connections.watch-${kebabCase(link)}`,
  account: 'empty',
  device: buildWatchDevice(link),
  prepare: openConnections,
}));

/** Shows the phone beside the panel's watch. */
function createPanelScenario(
  state: string,
  plan: typeof UPPER_BODY_PLAN,
  buttonNames: (string | RegExp)[],
): ScreenshotScenario {
  return {
    name: `watch.${state}`,
    account: 'empty',
    drafts: [draftTodaysPlan(plan)],
    async prepare(page) {
      await page.setViewportSize(WORKBENCH_VIEWPORT);
      await page.reload();
      await page
        .frameLocator('iframe')
        .getByRole('button', { name: 'Start', exact: true })
        .waitFor();
      await pressWatchButtons(page, 'Pair and install', ...buttonNames);
      await page.getByLabel('Watch link').scrollIntoViewIfNeeded();
    },
  };
}

export const scenarios: ScreenshotScenario[] = [
  ...rowScenarios,
  {
    name: 'player.watch-heart-rate',
    account: 'empty',
    drafts: [draftTodaysPlan(UPPER_BODY_PLAN)],
    device: buildWatchDevice('inRange'),
    async prepare(page) {
      await pressButton(page, 'Start');
      await page.getByLabel(/^Heart rate/).waitFor();
    },
  },
  createPanelScenario('today', UPPER_BODY_PLAN, []),
  createPanelScenario('set', UPPER_BODY_PLAN, ['Start']),
  createPanelScenario('edit-weight', UPPER_BODY_PLAN, ['Start', /(kg|lb)$/, '+']),
  createPanelScenario('rest', UPPER_BODY_PLAN, ['Start', 'Complete set']),
  createPanelScenario('controls', CORE_PLAN, ['Start', 'Start timer', 'Show the controls']),
  createPanelScenario('run', TRACK_PLAN, ['Start']),
  createPanelScenario('summary', UPPER_BODY_PLAN, [
    'Start',
    'Complete set',
    'Show the controls',
    'Finish',
  ]),
];
