import { randomUUID } from 'node:crypto';

import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildWorkout, buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { describe, expect } from 'vitest';

const entry = buildFoodEntry({ kcal: 240 });
const donePlan = buildPlannedWorkout({ status: 'done' });
const workout = buildWorkout({ plannedId: donePlan.id });

describe('edit_entry', () => {
  test('scales the amount of a food', async ({ callTool, log }) => {
    await log.addRows('foodEntry', [entry]);

    await callTool('edit_entry', { id: entry.id, food: { scaleBy: 0.5 } });

    expect(await log.readRows('foodEntry')).toMatchObject([{ kcal: 120, portionFactor: 0.5 }]);
  });

  test('refuses to scale a food above 5,000 kcal', async ({ callTool, log }) => {
    await log.addRows('foodEntry', [entry]);

    await expect(callTool('edit_entry', { id: entry.id, food: { scaleBy: 30 } })).rejects.toThrow(
      'at most 5000 kcal',
    );
  });

  test('keeps the time of day of a food that it moves', async ({ callTool, log }) => {
    await log.addRows('foodEntry', [entry]);

    await callTool('edit_entry', { id: entry.id, food: { date: '2026-06-08' } });

    expect(await log.readRows('foodEntry')).toEqual([
      { ...entry, date: '2026-06-08', eatenAt: '2026-06-08T10:00:00.000Z' },
    ]);
  });

  test('clears one measurement and keeps the others', async ({ callTool, log }) => {
    const metric = buildBodyMetric({ waistCm: 84 });
    await log.addRows('bodyMetric', [metric]);

    await callTool('edit_entry', { id: metric.id, bodyMetrics: { waist: null } });

    expect(await log.readRows('bodyMetric')).toEqual([{ ...metric, waistCm: null }]);
  });

  test('reopens the plan of a workout that it moves', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [donePlan]);
    await log.addRows('workout', [workout]);

    await callTool('edit_entry', { id: workout.id, workout: { date: '2026-06-08' } });

    expect(await log.readRows('plannedWorkout')).toMatchObject([{ status: 'planned' }]);
  });

  test('requires the fields of one kind of entry', async ({ callTool }) => {
    await expect(callTool('edit_entry', { id: entry.id })).rejects.toThrow('Exactly one of food');
  });
});

describe('delete_entries', () => {
  test('reopens the plan that a workout completed', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [donePlan]);
    await log.addRows('workout', [workout]);

    await callTool('delete_entries', { ids: [workout.id] });

    expect(await log.readRows('plannedWorkout')).toMatchObject([{ status: 'planned' }]);
  });

  test('deletes the samples of a workout', async ({ callTool, log }) => {
    await log.addRows('workout', [workout]);
    await log.addRows('workoutSamples', [buildWorkoutSamples({ id: workout.id })]);

    await callTool('delete_entries', { ids: [workout.id] });

    expect(await log.readRows('workoutSamples')).toEqual([]);
  });

  test('deletes nothing when one id is unknown', async ({ callTool, log }) => {
    await log.addRows('foodEntry', [entry]);

    const deletion = callTool('delete_entries', { ids: [entry.id, randomUUID()] });

    await expect(deletion).rejects.toThrow('Nothing was deleted');
    expect(await log.readRows('foodEntry')).toEqual([entry]);
  });
});

describe('undo', () => {
  test('restores a deleted entry', async ({ callTool, log }) => {
    await log.addRows('foodEntry', [entry]);
    const { batchId } = await callTool('delete_entries', { ids: [entry.id] });

    await callTool('undo', { batchId });

    expect(await log.readRows('foodEntry')).toEqual([entry]);
  });

  test('changes nothing when it is repeated', async ({ callTool }) => {
    const { batchId } = await callTool('log_body_metrics', { weight: '80 kg' });
    await callTool('undo', { batchId });

    expect(await callTool('undo', { batchId })).toEqual({ note: 'Nothing changed.', changes: [] });
  });

  test('redoes a batch by undoing its undo', async ({ callTool, log }) => {
    const { batchId } = await callTool('log_body_metrics', { weight: '80 kg' });
    const undoResult = await callTool('undo', { batchId });

    await callTool('undo', { batchId: undoResult.batchId });

    expect(await log.readRows('bodyMetric')).toMatchObject([{ weightKg: 80 }]);
  });

  test('undoes nothing when one row of the batch has changed since', async ({ callTool, log }) => {
    const csv = 'Date,Weight (kg)\n2026-05-01,80\n2026-05-02,81';
    const { batchId } = await callTool('import_csv', { csv });
    const [metric] = await log.readRows('bodyMetric');
    await callTool('edit_entry', { id: metric?.id, bodyMetrics: { weight: '70 kg' } });

    await expect(callTool('undo', { batchId })).rejects.toThrow('Nothing was undone');
    expect(await log.readRows('bodyMetric')).toHaveLength(2);
  });

  test('refuses a batch that the user wrote', async ({ callTool, subscriber }) => {
    const [onboarding] = await subscriber.pullChangesOf('profile');

    await expect(callTool('undo', { batchId: onboarding?.batchId })).rejects.toThrow(
      'Activity log',
    );
  });
});
