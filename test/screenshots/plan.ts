import { draftCreate } from '@workout-meal-log/domain/changes';
import { createSets, type PlannedWorkout, STARTER_ROUTINES } from '@workout-meal-log/domain/plans';
import type { Page } from 'playwright-core';

import { buildPlannedWorkout } from '../builders/plans';
import { buildRunStep } from '../builders/player';
import { buildWorkout } from '../builders/workouts';
import {
  fillField,
  findVisibleText,
  openTab,
  pressButton,
  pressButtons,
} from '../support/browser/appPage';
import { draftTodaysPlan } from '../support/browser/player';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

function draftPlan(starterTitle: string, overrides: Partial<PlannedWorkout>) {
  const routine = STARTER_ROUTINES.find(({ title }) => title === starterTitle);
  return draftCreate('plannedWorkout', buildPlannedWorkout({ ...routine, ...overrides }));
}

function draftRun(date: string, durationSec: number) {
  const run = buildWorkout({
    title: 'Riverside 5K',
    type: 'run',
    date,
    distanceM: 5000,
    durationSec,
  });
  return draftCreate('workout', run);
}

const RIDE_STEP = buildRunStep(1, {
  exerciseId: 'cycling',
  sets: createSets(1, { distanceM: 20_000 }),
  paceSecPerKm: 120,
});

// Today is Thursday 2026-10-15.
const MIXED_WEEK_DRAFTS = [
  draftRun('2026-10-06', 1600),
  draftRun('2026-10-13', 1540),
  draftPlan('Legs', { date: '2026-10-12' }),
  draftPlan('Morning flow', { date: '2026-10-13', status: 'skipped' }),
  draftPlan('Pull', {
    date: '2026-10-14',
    status: 'discarded',
    title: 'Back, biceps and rear shoulders at the hotel gym',
  }),
  draftPlan('Track intervals', { date: '2026-10-17', createdBy: 'assistant' }),
];

/** Returns a `prepare` function that presses `buttonNames` in order, starting on the Plan tab. */
function createPlanTabPreparation(...buttonNames: (string | RegExp)[]) {
  return async (page: Page) => {
    await openTab(page, 'Plan');
    await pressButtons(page, ...buttonNames);
  };
}

const MIXED_WEEK = { account: 'empty', drafts: MIXED_WEEK_DRAFTS } as const;

export const scenarios: ScreenshotScenario[] = [
  { name: 'plan.filled', account: 'demo', prepare: createPlanTabPreparation() },
  { name: 'plan.empty', account: 'empty', prepare: createPlanTabPreparation() },
  { name: 'plan.states', ...MIXED_WEEK, prepare: createPlanTabPreparation() },
  {
    name: 'plan.last-day',
    ...MIXED_WEEK,
    async prepare(page) {
      await openTab(page, 'Plan');
      await page.getByRole('radio', { name: /^Sunday/ }).click();
    },
  },
  { name: 'plan.next-week', ...MIXED_WEEK, prepare: createPlanTabPreparation('Next week') },
  {
    name: 'plan.repeat-week',
    account: 'empty',
    drafts: [draftPlan('Long run', { date: '2026-10-11' }), draftRun('2026-10-15', 1580)],
    prepare: createPlanTabPreparation(),
  },
  {
    name: 'plan.long-name',
    ...MIXED_WEEK,
    async prepare(page) {
      await openTab(page, 'Plan');
      await page.getByRole('radio', { name: /^Wednesday/ }).click();
    },
  },
  { name: 'plan.add', account: 'empty', prepare: createPlanTabPreparation('Add to plan') },
  {
    name: 'planned-workout.strength',
    account: 'demo',
    prepare: createPlanTabPreparation('View steps'),
  },
  {
    name: 'planned-workout.intervals',
    ...MIXED_WEEK,
    prepare: createPlanTabPreparation(/Track intervals/),
  },
  {
    name: 'planned-workout.menu',
    ...MIXED_WEEK,
    prepare: createPlanTabPreparation(/Legs/, 'Options for Legs'),
  },
  {
    name: 'planned-workout.move',
    ...MIXED_WEEK,
    prepare: createPlanTabPreparation(/Legs/, 'Options for Legs', 'Move to another day'),
  },
  {
    name: 'plan-editor.empty',
    account: 'empty',
    prepare: createPlanTabPreparation('Add to plan', 'Build a new workout'),
  },
  {
    name: 'plan-editor.sets',
    account: 'demo',
    prepare: createPlanTabPreparation('View steps', 'Edit workout', /Bench press/),
  },
  {
    name: 'plan-editor.intervals',
    ...MIXED_WEEK,
    prepare: createPlanTabPreparation(/Track intervals/, 'Edit workout'),
  },
  {
    name: 'plan-editor.ride',
    account: 'empty',
    drafts: [draftTodaysPlan({ title: 'Tempo ride', type: 'ride', steps: [RIDE_STEP] })],
    prepare: createPlanTabPreparation('View steps', /^Edit/, /Cycling/),
  },
  {
    name: 'plan-editor.superset',
    account: 'empty',
    async prepare(page) {
      await createPlanTabPreparation(/Full body/, 'Edit routine', /Bench press/)(page);
      await page.getByRole('switch', { name: 'Superset with next step' }).click();
      await page.getByRole('button', { name: 'Remove step' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'plan-editor.error',
    ...MIXED_WEEK,
    async prepare(page) {
      await createPlanTabPreparation(/Track intervals/, 'Edit workout', /Warm up/)(page);
      await fillField(page, 'Set 1 time', '');
      await fillField(page, 'Target pace', '615');
      await pressButton(page, 'Save workout');
      await page
        .getByRole('button', { name: /Warm up/ })
        .last()
        .evaluate((row) => row.scrollIntoView());
    },
  },
  {
    name: 'reuse-workout.menu',
    ...MIXED_WEEK,
    prepare: createPlanTabPreparation(
      /Riverside 5K/,
      'Workout options',
      'Repeat or save as routine',
    ),
  },
  {
    name: 'routines.empty',
    account: 'empty',
    prepare: createPlanTabPreparation('See all routines'),
  },
  {
    name: 'routines.filled',
    account: 'demo',
    prepare: createPlanTabPreparation('See all routines'),
  },
  {
    name: 'routine.starter',
    account: 'empty',
    prepare: createPlanTabPreparation('See all routines', /^Push/),
  },
  {
    name: 'new-workout.filled',
    account: 'demo',
    prepare: (page) => pressButton(page, 'Add workout'),
  },
  {
    name: 'today.rest-day',
    ...MIXED_WEEK,
    prepare: (page) => findVisibleText(page, 'Rest day').waitFor(),
  },
  {
    name: 'today.missed-workout',
    account: 'empty',
    drafts: [draftPlan('Long run', { date: '2026-10-14' })],
    prepare: (page) => findVisibleText(page, 'Long run').scrollIntoViewIfNeeded(),
  },
  {
    name: 'today.workout-done',
    account: 'empty',
    drafts: [...MIXED_WEEK_DRAFTS, draftRun('2026-10-15', 1580)],
    prepare: (page) => findVisibleText(page, 'Done today').waitFor(),
  },
];
