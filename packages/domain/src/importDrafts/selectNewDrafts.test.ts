import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { type ChangeDraft, draftCreate, listDraftedRows } from '../changes';
import type { SleepNight } from '../sleep';
import type { Workout } from '../workouts';
import { selectNewDrafts } from './selectNewDrafts';

function selectDrafts(fileDrafts: ChangeDraft[], storedDrafts: ChangeDraft[]) {
  return selectNewDrafts(fileDrafts, {
    readStoredIds: async (entity) => listDraftedRows(storedDrafts, entity).map(({ id }) => id),
    readWorkouts: async () => listDraftedRows(storedDrafts, 'workout'),
    readPlannedWorkouts: async () => listDraftedRows(storedDrafts, 'plannedWorkout'),
    readSleepNights: async () => listDraftedRows(storedDrafts, 'sleepNight'),
    readFoodEntries: async () => listDraftedRows(storedDrafts, 'foodEntry'),
    readBodyMetrics: async () => listDraftedRows(storedDrafts, 'bodyMetric'),
  });
}

function draftWorkout(overrides: Partial<Workout> = {}): ChangeDraft {
  return draftCreate('workout', buildWorkout({ source: 'import', ...overrides }));
}

function draftFood(portionLabel: string, date = '2026-06-10'): ChangeDraft {
  return draftCreate('foodEntry', buildFoodEntry({ portionLabel, date }));
}

function draftWeighIn(date: string, weightKg: number, bodyFatPct: number | null = null) {
  return draftCreate('bodyMetric', buildBodyMetric({ date, weightKg, bodyFatPct }));
}

function draftNight(overrides: Partial<SleepNight>) {
  const stages = { deepMin: 0, lightMin: 0, remMin: 0 };
  return draftCreate('sleepNight', buildSleepNight({ source: 'import', ...stages, ...overrides }));
}

test('leaves out a row whose id is stored', async () => {
  const storedDraft = draftCreate('foodEntry', buildFoodEntry());
  const newDraft = draftCreate('foodEntry', buildFoodEntry());

  const result = await selectDrafts([storedDraft, newDraft], [storedDraft]);

  expect(result).toEqual({ drafts: [newDraft], loggedCount: 1 });
});

test('leaves out a workout that another source logged', async () => {
  const watchRun = draftWorkout({ source: 'garmin', startedAt: '2026-06-10T06:04:00.000Z' });

  const result = await selectDrafts([draftWorkout()], [watchRun]);

  expect(result).toEqual({ drafts: [], loggedCount: 1 });
});

test('finds a logged workout that another time zone put on the previous date', async () => {
  const startedAt = '2026-06-10T01:00:00.000Z';
  const storedDraft = draftWorkout({ source: 'health', date: '2026-06-09', startedAt });

  const { drafts } = await selectDrafts([draftWorkout({ startedAt })], [storedDraft]);

  expect(drafts).toEqual([]);
});

test('adds the sets to a logged workout that has none', async () => {
  const storedDraft = draftWorkout({ source: 'health' });

  const { drafts } = await selectDrafts([draftWorkout({ sets: [buildSet()] })], [storedDraft]);

  expect(drafts).toMatchObject([
    { operation: 'update', entityId: storedDraft.entityId, after: { sets: [{ weightKg: 80 }] } },
  ]);
});

test('completes a planned workout with only the earlier of two workouts', async () => {
  const plan = buildPlannedWorkout({ date: '2026-06-10', type: 'strength' });

  const result = await selectDrafts(
    [draftWorkout({ startedAt: '2026-06-10T16:00:00.000Z' }), draftWorkout()],
    [draftCreate('plannedWorkout', plan)],
  );

  expect(result).toMatchObject({
    loggedCount: 0,
    drafts: [
      { after: { plannedId: plan.id } },
      { entityId: plan.id, after: { status: 'done' } },
      { after: { plannedId: null, startedAt: '2026-06-10T16:00:00.000Z' } },
    ],
  });
});

test('leaves out a weigh-in with the date and rounded value of a stored one', async () => {
  const result = await selectDrafts(
    [draftWeighIn('2026-06-10', 80.014)],
    [draftWeighIn('2026-06-10', 80)],
  );

  expect(result).toEqual({ drafts: [], loggedCount: 1 });
});

test.each([
  ['date', draftWeighIn('2026-06-09', 80)],
  ['value', draftWeighIn('2026-06-10', 80.1)],
])('keeps a weigh-in with another %s', async (_, draft) => {
  const { drafts } = await selectDrafts([draft], [draftWeighIn('2026-06-10', 80)]);

  expect(drafts).toEqual([draft]);
});

test('keeps the body fat of a weigh-in whose weight is logged', async () => {
  const { drafts } = await selectDrafts(
    [draftWeighIn('2026-06-10', 80, 18.5)],
    [draftWeighIn('2026-06-10', 80)],
  );

  expect(drafts).toMatchObject([{ after: { weightKg: null, bodyFatPct: 18.5 } }]);
});

test('completes no plan with an unplanned workout of our own export', async () => {
  const draft = draftWorkout({ source: 'app' });

  const { drafts } = await selectDrafts(
    [draft],
    [draftCreate('plannedWorkout', buildPlannedWorkout())],
  );

  expect(drafts).toEqual([draft]);
});

test.each([
  ['is longer', draftNight({ unstagedMin: 450 })],
  ['has stages', draftNight({ unstagedMin: 0, lightMin: 300 })],
])('replaces an imported night with one that %s', async (_, draft) => {
  const storedDraft = draftNight({ unstagedMin: 400 });

  const { drafts } = await selectDrafts([draft], [storedDraft]);

  expect(drafts).toMatchObject([
    { operation: 'update', before: storedDraft.after, after: draft.after },
  ]);
});

test.each([400, 45])(
  'keeps an imported night of 400 min against one of %d min',
  async (unstagedMin) => {
    const result = await selectDrafts(
      [draftNight({ unstagedMin })],
      [draftNight({ unstagedMin: 400 })],
    );

    expect(result).toEqual({ drafts: [], loggedCount: 1 });
  },
);

const TOTAL_AND_DETAILED_PORTIONS = [
  ['Day total', '1 cup'],
  ['Day total', 'Meal total'],
  ['Meal total', '1 cup'],
];

test.each(TOTAL_AND_DETAILED_PORTIONS)(
  'leaves out a %s on a date with the portion %s',
  async (totalLabel, detailedLabel) => {
    const result = await selectDrafts([draftFood(totalLabel)], [draftFood(detailedLabel)]);

    expect(result).toEqual({ drafts: [], loggedCount: 1 });
  },
);

test.each(TOTAL_AND_DETAILED_PORTIONS)(
  'replaces a stored %s with the portion %s',
  async (totalLabel, detailedLabel) => {
    const storedDraft = draftFood(totalLabel);
    const draft = draftFood(detailedLabel);

    const result = await selectDrafts([draft], [storedDraft]);

    expect(result).toMatchObject({
      drafts: [draft, { operation: 'delete', entityId: storedDraft.entityId }],
      loggedCount: 0,
    });
  },
);

test.each([
  [
    'a day total beside a food of another date',
    draftFood('Day total'),
    draftFood('1 cup', '2026-06-09'),
  ],
  [
    'a food beside a day total of another date',
    draftFood('1 cup'),
    draftFood('Day total', '2026-06-09'),
  ],
  ['a meal total beside another of its date', draftFood('Meal total'), draftFood('Meal total')],
])('adds %s', async (_, draft, storedDraft) => {
  const { drafts } = await selectDrafts([draft], [storedDraft]);

  expect(drafts).toEqual([draft]);
});
