import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { sendCoachMessage } from '@workout-meal-log/test/support/coachClient';
import { requestCard, test } from '@workout-meal-log/test/support/coachTest';
import { pushDrafts } from '@workout-meal-log/test/support/testUser';
import { countBy } from 'es-toolkit';
import { expect } from 'vitest';

test.for([
  ['four 30 minute dumbbell workouts next week and yoga on Saturday', { strength: 4, yoga: 1 }],
  ['Three runs next week, no running on Monday', { run: 3 }],
  ['Plan three workouts: two runs and a ride', { run: 2, ride: 1 }],
  ['I’d like to lift Mon, Wed and Fri', { strength: 3 }],
  ['upper body on Tuesday and legs on Thursday', { strength: 2 }],
  ['Can you get me ready for a 10k in December?', { run: 3 }],
  ['I’m training for a half marathon, 4 runs a week', { run: 4 }],
  ['I want to run my first 5k', { run: 3 }],
  ['yoga every day next week, 15 min', { yoga: 7 }],
  ['Set me up with cycling on Tuesdays and Thursdays', { ride: 2 }],
  ['Plan my week but skip Friday', { strength: 2, run: 1 }],
  ['Help me get stronger', { strength: 3 }],
  ['kettlebell session tomorrow, 20 minutes', { strength: 1 }],
  ['I’m going to run 8 km on Saturday', { run: 1 }],
  ['What about a ride and some stretching this weekend?', { ride: 1, yoga: 1 }],
] as const)('plans "%s"', async ([request, expected], { user }) => {
  const { plannedWorkouts } = await requestCard(user, request, 'plan');

  expect(countBy(plannedWorkouts, ({ type }) => type)).toEqual(expected);
});

test.for([
  ['Ran a half marathon in 1:52:10', { durationSec: 6730, distanceM: 21_100 }],
  ['45 min spin class last night', { type: 'ride', date: '2026-06-10' }],
  ['benched 85kg for 5 reps', { sets: [{ weightKg: 85, reps: 5 }] }],
  ['squats 1x8 at 70', { sets: [{ weightKg: 70, reps: 8 }] }],
  ['Just finished a 45 minute workout', { title: 'Workout', durationSec: 2700 }],
  ['I ran 5k two days ago in 27 min', { date: '2026-06-09' }],
  ['bench 80x5', { sets: [{ weightKg: 80, reps: 5 }] }],
  ['did 50 push-ups', { sets: [{ exerciseId: 'push-up', reps: 50 }] }],
] as const)('logs the workout "%s"', async ([request, expected], { user }) => {
  expect((await requestCard(user, request, 'workout')).workout).toMatchObject(expected);
});

test.for([
  ['Dinner last night: steak and fries', { description: 'Steak and fries', date: '2026-06-10' }],
  ['just had a protein shake after the gym', { description: 'A protein shake' }],
  ['Can you log a cappuccino?', { description: 'A cappuccino' }],
  ['two chicken legs today', { description: 'Two chicken legs' }],
] as const)('logs the meal "%s"', async ([request, expected], { user }) => {
  expect((await requestCard(user, request, 'food')).foodEntry).toMatchObject(expected);
});

test.for([
  ['80.4 this morning', 80.4],
  ['down to 79.1 kg', 79.1],
] as const)('logs the weigh-in "%s"', async ([request, expectedKg], { user }) => {
  expect((await requestCard(user, request, 'bodyMetric')).bodyMetric.weightKg).toBe(expectedKg);
});

const FRIDAY_PLAN = draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-12' }));

test.for([
  ['Push tomorrow’s workout to Monday', { date: '2026-06-15' }],
  ['tomorrow’s workout is too hard', { steps: [{ sets: [{ weightKg: 70 }] }] }],
  ['do upper body on Sunday instead of Friday', { date: '2026-06-14' }],
  ['No bench press on Friday', { steps: [] }],
  ['do dips instead of bench press', { steps: [{ exerciseId: 'dip' }] }],
] as const)('edits the plan for "%s"', async ([request, expected], { user }) => {
  await pushDrafts(user, [FRIDAY_PLAN]);

  const { updates } = await requestCard(user, request, 'planUpdate');

  expect(updates[0]?.after).toMatchObject(expected);
});

test.for([
  ['Delete the banana I logged', /^I can’t change what’s already in your log/],
  ['Make next week easier', /^I change one workout at a time/],
  ['What do I have on Friday?', /^Fri 12 Jun: Upper body/],
  ['Make me a meal plan', /^I don’t plan meals/],
  ['Give me a swim workout for tomorrow', /^I can plan strength, runs, rides and yoga/],
  ['How many calories in a banana?', /^That’s about 105 kcal/],
  ['When is my next run?', /^I found nothing/],
] as const)('answers "%s" in words', async ([request, expected], { user }) => {
  await pushDrafts(user, [FRIDAY_PLAN]);

  const { reply } = await sendCoachMessage(user, request);

  expect(reply.text).toMatch(expected);
});

test.for([
  'I skipped my run today',
  'I don’t want to run this week',
  'I want to weigh 75 kg by summer',
  'I might have pizza tonight',
  'I had a terrible night',
  'My wife had a burger',
  'Add 10 minutes to my run',
  'I ran 5 km in 27 min last week',
  'Move Friday to Sunday and make it easier',
  'Make Friday 10 minutes longer',
  'Plan a 4 week running program',
  'What’s a good warm up before squats?',
])('says that it does not understand "%s"', async (request, { user }) => {
  await pushDrafts(user, [FRIDAY_PLAN]);

  const { reply } = await sendCoachMessage(user, request);

  expect(reply.text).toMatch(/^I didn’t understand that/);
});

test('proposes a card for each of two reports', async ({ user }) => {
  const { reply } = await sendCoachMessage(user, 'I ate a burrito and then ran 5 km in 30 min');

  expect(reply.cards.map(({ kind }) => kind)).toEqual(['food', 'workout']);
});

test('completes a report with the duration that it asked for', async ({ user }) => {
  await sendCoachMessage(user, 'I went swimming');

  const { workout } = await requestCard(user, 'half an hour', 'workout');

  expect(workout).toMatchObject({ title: 'Swim', durationSec: 1800 });
});
