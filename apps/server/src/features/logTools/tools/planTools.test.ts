import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { sendCoachMessage } from '@workout-meal-log/test/support/coachClient';
import { pushDrafts, requestCard, test } from '@workout-meal-log/test/support/coachTest';
import { describe, expect } from 'vitest';

const FRIDAY_PLAN = draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-12' }));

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
    await pushDrafts(user, [
      draftCreate('workout', buildWorkout({ sets: [buildSet({ weightKg: 70, reps: 8 })] })),
    ]);

    const card = await requestCard(user, 'Plan an upper body workout', 'plan');

    expect(card.plannedWorkouts[0]?.steps[1]?.sets.map(({ weightKg }) => weightKg)).toEqual([
      35, 70, 70, 70,
    ]);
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

  test('does not find the plan of another user', async ({ subscriber, user }) => {
    await pushDrafts(subscriber, [FRIDAY_PLAN]);

    const { reply } = await sendCoachMessage(user, 'Cancel tomorrow’s workout');

    expect(reply.text).toBe('I couldn’t find that workout in your plan. Which day is it on?');
  });
});
