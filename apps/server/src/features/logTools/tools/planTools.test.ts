import { draftCreate } from '@workout-meal-log/domain/changes';
import { createSets, createStep } from '@workout-meal-log/domain/plans';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { sendCoachMessage } from '@workout-meal-log/test/support/coachClient';
import { requestCard, test } from '@workout-meal-log/test/support/coachTest';
import { pushDrafts, pushRows } from '@workout-meal-log/test/support/testUser';
import { describe, expect } from 'vitest';

const FRIDAY_PLAN = draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-12' }));
const SATURDAY_RUN = draftCreate(
  'plannedWorkout',
  buildPlannedWorkout({ date: '2026-06-13', type: 'run', title: 'Track intervals' }),
);

describe('createPlan', () => {
  test('plans the requested sessions of next week', async ({ user }) => {
    const card = await requestCard(user, 'Plan next week: two runs and a strength day', 'plan');

    expect(card.plannedWorkouts).toMatchObject([
      { date: '2026-06-15', type: 'run', createdBy: 'coach' },
      { date: '2026-06-17', type: 'strength' },
      { date: '2026-06-19', type: 'run' },
    ]);
  });

  test('takes loads from the user’s log', async ({ user }) => {
    await pushRows(user, 'workout', [
      buildWorkout({ sets: [buildSet({ weightKg: 70, reps: 8 })] }),
    ]);

    const card = await requestCard(user, 'Plan an upper body workout', 'plan');

    expect(card.plannedWorkouts[0]?.steps[1]?.sets.map(({ weightKg }) => weightKg)).toEqual([
      35, 70, 70, 70,
    ]);
  });

  test('warns when a named day leaves no time to recover', async ({ user }) => {
    await pushDrafts(user, [FRIDAY_PLAN]);

    const { reply } = await sendCoachMessage(user, 'Plan a push day on Saturday');

    expect(reply.text).toContain('The same muscles work hard twice without a rest day');
  });

  test('does not call a day with a planned workout a rest day', async ({ user }) => {
    await pushDrafts(user, [FRIDAY_PLAN]);

    const { reply } = await sendCoachMessage(user, 'Plan yoga on Thursday and Sunday');

    expect(reply.text).toMatch(/^Here’s a week of 2 sessions/);
  });

  test('explains why too many sessions do not fit', async ({ user }) => {
    const { reply } = await sendCoachMessage(user, 'Plan six runs this week');

    expect(reply.text).toMatch(/^That’s 6 sessions for 4 days/);
  });
});

describe('updatePlan', () => {
  test.for([
    ['Move Friday’s workout to Sunday', 'Fri 12 Jun → Sun 14 Jun'],
    ['Cancel tomorrow’s workout', 'Removed from your plan'],
    ['Make Friday easier', 'Bench press: 80 kg → 70 kg'],
    ['Make my upper body workout harder', 'Bench press: 80 kg → 82.5 kg'],
    ['Make Friday’s workout 30 minutes', 'Bench press: 1 × 5 at 80 kg → 6 × 5 at 80 kg'],
    ['Change bench press to 3x8 at 70 kg', 'Bench press: 1 × 5 at 80 kg → 3 × 8 at 70 kg'],
    ['Add planks on Friday', 'Plank: added, 3 × 30 seconds'],
    ['Drop the bench press', 'Bench press: removed'],
    ['Swap bench press for push-ups', 'Bench press: removed; Push-up: added, 1 × 5'],
  ] as const)('answers "%s" with "%s"', async ([request, expected], { user }) => {
    await pushDrafts(user, [FRIDAY_PLAN]);

    const { updates } = await requestCard(user, request, 'planUpdate');

    expect(updates[0]?.descriptions.join('; ').replaceAll('\u00A0', ' ')).toBe(expected);
  });

  test('revises a proposal that is not accepted yet', async ({ user }) => {
    await sendCoachMessage(user, 'Plan next week: two runs and a strength day');

    const card = await requestCard(user, 'Move the strength day to Sunday', 'plan');

    expect(card.plannedWorkouts.map(({ date }) => date)).toEqual([
      '2026-06-15',
      '2026-06-19',
      '2026-06-21',
    ]);
  });

  test('edits the saved workout that is named while a proposal is open', async ({ user }) => {
    await pushDrafts(user, [SATURDAY_RUN]);
    await sendCoachMessage(user, 'Plan next week: 3 strength days and a ride on Sunday');

    const { updates } = await requestCard(user, 'move track intervals to Sunday', 'planUpdate');

    expect(updates).toMatchObject([{ after: { title: 'Track intervals', date: '2026-06-14' } }]);
  });

  test('takes "leg day" as the lower body workout', async ({ user }) => {
    const plan = buildPlannedWorkout({ date: '2026-06-13', title: 'Lower body' });
    await pushDrafts(user, [FRIDAY_PLAN, draftCreate('plannedWorkout', plan)]);

    const { updates } = await requestCard(user, 'Cancel leg day', 'planUpdate');

    expect(updates[0]?.before.title).toBe('Lower body');
  });

  test('says when no workout has the name', async ({ user }) => {
    await pushDrafts(user, [FRIDAY_PLAN]);

    const { reply } = await sendCoachMessage(user, 'Move pilates to Sunday');

    expect(reply.text).toMatch(/^I couldn’t find that workout/);
  });

  test('asks which of several workouts to remove', async ({ user }) => {
    await pushDrafts(user, [FRIDAY_PLAN, SATURDAY_RUN]);

    const { reply } = await sendCoachMessage(user, 'Cancel my workout');

    expect(reply.text).toMatch(/^Which workout do you mean/);
  });

  test('lists each set when the top set is unchanged', async ({ user }) => {
    const sets = [75, 80].flatMap((weightKg) => createSets(1, { reps: 5, weightKg }));
    const steps = [createStep({ kind: 'reps', exerciseId: 'bench-press', sets })];
    await pushRows(user, 'plannedWorkout', [buildPlannedWorkout({ date: '2026-06-12', steps })]);

    const { updates } = await requestCard(user, 'Bump my bench to 80 kg', 'planUpdate');

    expect(updates[0]?.descriptions[0]?.replaceAll('\u00A0', ' ')).toBe(
      'Bench press: 75 kg × 5, 80 kg × 5 → 80 kg × 5, 80 kg × 5',
    );
  });

  test('does not find the plan of another user', async ({ subscriber, user }) => {
    await pushDrafts(subscriber, [FRIDAY_PLAN]);

    const { reply } = await sendCoachMessage(user, 'Cancel tomorrow’s workout');

    expect(reply.text).toBe('I couldn’t find that workout in your plan. Which day is it on?');
  });
});
