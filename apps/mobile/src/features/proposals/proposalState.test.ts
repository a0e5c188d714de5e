import { draftCreate, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import { draftCardChanges } from '@workout-meal-log/domain/coach';
import { buildFoodCard, buildPlanUpdateCard } from '@workout-meal-log/test/builders/chat';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import { readProposalState } from './proposalState';

const foodCard = buildFoodCard();
const plan = buildPlannedWorkout();
const movedPlan = { ...plan, date: '2026-06-12' };
const moveCard = buildPlanUpdateCard(plan, movedPlan);

test('a food card stays accepted after its entry is edited', () => {
  const log = createTestLog();
  commitChanges(log, draftCardChanges(foodCard), 'coach');

  commitChanges(log, [
    draftSave('foodEntry', foodCard.foodEntry, { ...foodCard.foodEntry, kcal: 300 }),
  ]);

  expect(readProposalState(log.database, foodCard).status).toBe('accepted');
});

test('a food card is proposed again after its entry is deleted', () => {
  const log = createTestLog();
  commitChanges(log, draftCardChanges(foodCard), 'coach');

  commitChanges(log, [draftDelete('foodEntry', foodCard.foodEntry)]);

  expect(readProposalState(log.database, foodCard).status).toBe('proposed');
});

test('a plan update stays accepted after the workout is done', () => {
  const log = createTestLog();
  commitChanges(log, [draftCreate('plannedWorkout', plan)]);
  commitChanges(log, draftCardChanges(moveCard), 'coach');

  commitChanges(log, [draftSave('plannedWorkout', movedPlan, { ...movedPlan, status: 'done' })]);

  expect(readProposalState(log.database, moveCard).status).toBe('accepted');
});

test('a plan update is outdated after the user edits the plan', () => {
  const log = createTestLog();
  commitChanges(log, [draftCreate('plannedWorkout', plan)]);

  commitChanges(log, [draftSave('plannedWorkout', plan, { ...plan, title: 'Push day' })]);

  expect(readProposalState(log.database, moveCard).status).toBe('outdated');
});

test('a removal is accepted once it is committed', () => {
  const log = createTestLog();
  const removalCard = buildPlanUpdateCard(plan, null);
  commitChanges(log, [draftCreate('plannedWorkout', plan)]);

  commitChanges(log, draftCardChanges(removalCard), 'coach');

  expect(readProposalState(log.database, removalCard).status).toBe('accepted');
});
