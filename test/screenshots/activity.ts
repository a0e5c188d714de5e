import { randomUUID } from 'node:crypto';

import { draftCreate, draftSave } from '@workout-meal-log/domain/changes';

import { buildChange } from '../builders/changes';
import { buildFoodEntry } from '../builders/food';
import { buildPlannedWorkout, buildStep } from '../builders/plans';
import { buildSleepNight } from '../builders/sleep';
import { buildWorkout } from '../builders/workouts';
import {
  BROWSER_CLOCK,
  findVisibleText,
  openActivityLog,
  pressButton,
  selectOption,
  setDeviceState,
} from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';
import { pushDrafts } from '../support/testUser';

const entry = buildFoodEntry({ portionWeightG: 350 });
const editedEntry = {
  ...entry,
  meal: 'dinner' as const,
  portionFactor: 1.5,
  kcal: 360,
  proteinG: 24,
};
const EDIT_DRAFTS = [draftCreate('foodEntry', entry), draftSave('foodEntry', entry, editedEntry)];

const plan = buildPlannedWorkout({ date: '2026-10-16', steps: [buildStep()] });
const editedPlan = { ...plan, steps: [buildStep({ restSec: 150, notes: 'Pause on the chest' })] };
const movedPlan = { ...editedPlan, date: '2026-10-18' };
const PLAN_DRAFTS = [
  draftCreate('plannedWorkout', plan),
  draftSave('plannedWorkout', plan, editedPlan),
  draftSave('plannedWorkout', editedPlan, movedPlan),
  draftSave('plannedWorkout', movedPlan, { ...movedPlan, status: 'skipped' }),
];

const HEALTH_DRAFTS = [
  draftCreate('sleepNight', buildSleepNight({ date: '2026-10-14', source: 'health' })),
  draftCreate('sleepNight', buildSleepNight({ date: '2026-10-15', source: 'health' })),
  draftCreate('workout', buildWorkout({ source: 'health' })),
];
const garminRun = buildWorkout({
  type: 'run',
  title: 'Berlin Running along the Landwehr Canal',
  source: 'garmin',
  sourceName: 'Garmin Forerunner 265',
});

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'activity-log.filled',
    account: 'demo',
    async prepare(page) {
      await openActivityLog(page);
      await page
        .getByRole('button', { name: /^Undo:/ })
        .first()
        .click();
    },
  },
  {
    name: 'activity-log.empty',
    account: 'empty',
    async prepare(page) {
      await openActivityLog(page);
      await pressButton(page, 'Filter');
      await selectOption(page, 'Assistant');
    },
  },
  {
    name: 'activity-log.blocked-undo',
    account: 'empty',
    drafts: EDIT_DRAFTS,
    async prepare(page) {
      await openActivityLog(page);
      await pressButton(page, 'Undo: Added Lentil soup');
    },
  },
  {
    name: 'activity-log.rejected',
    account: 'empty',
    drafts: [draftCreate('sleepNight', buildSleepNight({ date: '2026-10-14' }))],
    async prepare(page, user) {
      await pressButton(page, /Add last night/);
      await setDeviceState(page, { isOnline: false });
      await pressButton(page, /^Save/);
      const otherNight = buildSleepNight({ date: '2026-10-15', unstagedMin: 400 });
      await pushDrafts(user, [draftCreate('sleepNight', otherNight)]);
      await setDeviceState(page, { isOnline: true });
      await pressButton(page, 'Review');
    },
  },
  {
    name: 'activity-log.devices',
    account: 'empty',
    async prepare(page, user) {
      const author = { actor: 'health', createdAt: BROWSER_CLOCK.now } as const;
      const batchId = randomUUID();
      await user.pushChanges([
        ...HEALTH_DRAFTS.map((draft) => buildChange(draft, { ...author, batchId })),
        buildChange(draftCreate('workout', garminRun), author),
      ]);
      await openActivityLog(page);
      await findVisibleText(page, 'Added 3 entries').waitFor();
    },
  },
  { name: 'activity-log.plans', account: 'empty', drafts: PLAN_DRAFTS, prepare: openActivityLog },
  {
    name: 'activity-change.steps',
    account: 'empty',
    drafts: PLAN_DRAFTS,
    async prepare(page) {
      await openActivityLog(page);
      await pressButton(page, /^Changed planned/);
    },
  },
  {
    name: 'activity-change.update',
    account: 'empty',
    drafts: EDIT_DRAFTS,
    async prepare(page) {
      await openActivityLog(page);
      await pressButton(page, /^Changed Lentil soup/);
    },
  },
];
