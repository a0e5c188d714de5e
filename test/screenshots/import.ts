import { draftSave, listDraftedRows } from '@workout-meal-log/domain/changes';
import { addDays } from '@workout-meal-log/domain/dates';
import { invariant, range, retry } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { buildHevyCsv, buildHevyHistory } from '../builders/importFiles';
import { findVisibleText, pressButton, selectOption } from '../support/browser/appPage';
import { chooseImportFile, openImportScreen } from '../support/browser/importScreen';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';
import { pushDrafts, type TestUser } from '../support/testUser';

const RUNS_CSV = [
  'Date,Activity,Minutes,Dist_km,Shoe',
  ...range(50).map(
    (index) =>
      `${addDays('2026-03-02', index * 3)} 18:05,Running,${31 + (index % 9)},5.4,Blue trainers`,
  ),
  ',Running,28,5,Blue trainers',
  'sometime in May,Running,35,6.1,Blue trainers',
].join('\n');

const WEIGHTS_CSV = 'Day,Weight\n03/04/2026,182.4\n05/04/2026,181.8\n08/04/2026,181.2';

const UNUSUAL_NAMES = [
  'Larsen Bench Press (Barbell)',
  'Single Arm Half Kneeling Landmine Press with Band Resistance',
  'Kelso Shrug (Dumbbell)',
  'Jefferson Curl',
  'Copenhagen Side Plank',
  'Tibialis Raise (Machine)',
];
const HEVY_CSV = buildHevyCsv([
  { date: '2026-10-13', title: 'Accessories', exerciseNames: UNUSUAL_NAMES },
  ...buildHevyHistory(411, '2026-10-12'),
]);

async function openPreview(page: Page, text: string, name?: string): Promise<void> {
  await chooseImportFile(page, text, name);
  await page.getByRole('button', { name: /^(Import|Import \d.*|Choose another file)$/ }).waitFor();
}

async function importFile(page: Page, text = HEVY_CSV): Promise<void> {
  await openPreview(page, text);
  await pressButton(page, /^Import \d/);
  await findVisibleText(page, /^Imported \d/).waitFor();
}

/** Pauses a job that works in slices, by dropping the timer that would resume it. */
async function pauseAfterSlices(page: Page, sliceCount: number): Promise<void> {
  await page.evaluate(`{
    const { setTimeout } = window;
    let remainingCount = ${sliceCount};
    window.setTimeout = (callback, delayMs) =>
      delayMs === 0 && remainingCount-- <= 0 ? 0 : setTimeout(callback, delayMs);
  }`);
}

async function renameImportedWorkout(user: TestUser): Promise<void> {
  const workout = await retry(
    async () => {
      const [firstWorkout] = listDraftedRows(await user.pullChangesOf('workout'), 'workout');
      invariant(firstWorkout, 'The server has no imported workout');
      return firstWorkout;
    },
    { retries: 50, delay: 200 },
  );
  await pushDrafts(user, [draftSave('workout', workout, { ...workout, title: 'Arms' })]);
}

const PREPARATIONS: Record<string, ScreenshotScenario['prepare']> = {
  start: openImportScreen,
  async guide(page) {
    await openImportScreen(page);
    await pressButton(page, 'Strava');
  },
  async 'file-error'(page) {
    await chooseImportFile(page, 'PK\u0003\u0004', 'export.zip');
    await page.getByRole('alert').waitFor();
  },
  async reading(page) {
    await page.evaluate('File.prototype.text = () => new Promise(() => {}); undefined');
    await chooseImportFile(page, RUNS_CSV);
    await findVisibleText(page, 'Reading your file').waitFor();
  },
  recognized: (page) => openPreview(page, HEVY_CSV, 'workout_data.csv'),
  mapping: (page) => openPreview(page, RUNS_CSV),
  async 'mapping-field'(page) {
    await openPreview(page, RUNS_CSV);
    await pressButton(page, /^Minutes/);
  },
  async questions(page) {
    await openPreview(page, WEIGHTS_CSV, 'My weight since I started running again (copy 2).csv');
    await selectOption(page, 'Pounds');
  },
  async problems(page) {
    await openPreview(page, RUNS_CSV);
    await pressButton(page, /will be skipped/);
  },
  async exercises(page) {
    await openPreview(page, HEVY_CSV);
    await pressButton(page, /not in the library/);
    await pressButton(page, /^Larsen/);
    await pressButton(page, /^Bench press/i);
    await pressButton(page, /^Kelso/);
  },
  async progress(page) {
    await openPreview(page, buildHevyCsv(buildHevyHistory(2400)));
    await pauseAfterSlices(page, 3);
    await pressButton(page, /^Import \d/);
    await findVisibleText(page, /^\d0\s?%$/)
      .first()
      .waitFor();
  },
  result: (page) => importFile(page),
  async undone(page) {
    await importFile(page);
    await pressButton(page, 'Undo import');
    await findVisibleText(page, 'Import undone').waitFor();
  },
  async 'undo-progress'(page) {
    await importFile(page, buildHevyCsv(buildHevyHistory(1600)));
    await pauseAfterSlices(page, 3);
    await pressButton(page, 'Undo import');
    await findVisibleText(page, 'Updating your log').waitFor();
  },
  async 'undo-blocked'(page, user) {
    await importFile(page, RUNS_CSV);
    await pressButton(page, 'Done');
    await renameImportedWorkout(user);
    await pressButton(page, 'Activity log');
    await findVisibleText(page, 'Changed Arms').waitFor();
    await pressButton(page, 'Undo all 50');
  },
  async 'partly-undone'(page) {
    await importFile(page, RUNS_CSV);
    await pressButton(page, /^workouts\.csv/);
    await page
      .getByRole('button', { name: /^Undo(?! all| import)/ })
      .first()
      .click();
    // The first match is the entry's badge, and the second is the toast.
    await findVisibleText(page, /^Undone$/)
      .nth(1)
      .waitFor({ state: 'hidden' });
    await pressButton(page, 'Back');
    await findVisibleText(page, 'Import partly undone').waitFor();
  },
  async batch(page) {
    await importFile(page, RUNS_CSV);
    await pressButton(page, /^workouts\.csv/);
  },
  async recent(page) {
    await importFile(page);
    await pressButton(page, 'Done');
    await pressButton(page, 'Import history');
  },
  async 'nothing-new'(page) {
    await importFile(page);
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
    await openPreview(page, HEVY_CSV);
  },
};

export const scenarios: ScreenshotScenario[] = Object.entries(PREPARATIONS).map(
  ([state, prepare]) => ({ name: `import.${state}`, account: 'empty', prepare }),
);
