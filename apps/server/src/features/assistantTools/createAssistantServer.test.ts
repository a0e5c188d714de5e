import { draftCreate } from '@workout-meal-log/domain/changes';
import { undoChanges } from '@workout-meal-log/mobile/src/database/undoChanges';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { connectAssistant } from '@workout-meal-log/test/support/assistant/mcpClients';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { readAllChanges } from '@workout-meal-log/test/support/testLog';
import { startTestPhone } from '@workout-meal-log/test/support/testPhone';
import { pushDrafts } from '@workout-meal-log/test/support/testUser';
import { expect, vi } from 'vitest';

test('marks the tools that can change existing entries as destructive', async ({ client }) => {
  const { tools } = await client.listTools();

  const destructiveTools = tools.filter(({ annotations }) => annotations?.destructiveHint);
  expect(destructiveTools.map(({ name }) => name)).toEqual([
    'log_sleep',
    'update_plan',
    'edit_entry',
    'delete_entries',
    'import_csv',
    'undo',
  ]);
});

test('lists only read-only tools without the write scope', async ({ subscriber }) => {
  const client = await connectAssistant(subscriber, { scopes: ['log:read'] });

  const { tools } = await client.listTools();

  expect(tools.map(({ annotations }) => annotations?.readOnlyHint)).toEqual(Array(12).fill(true));
});

test('names an unknown argument instead of ignoring it', async ({ callTool }) => {
  await expect(callTool('get_days', { startDate: '2026-06-01' })).rejects.toThrow('startDate');
});

test('does not find the workout of another user', async ({ callTool, user }) => {
  const workout = buildWorkout();
  await pushDrafts(user, [draftCreate('workout', workout)]);

  await expect(callTool('get_workout', { id: workout.id })).rejects.toThrow('No logged workout');
});

test('lets the phone undo a write', async ({ callTool, log, subscriber }) => {
  const { batchId } = await callTool('log_body_metrics', { weight: '80 kg' });
  const phone = await startTestPhone(subscriber);
  await phone.synchronize();
  const batch = readAllChanges(phone.log).filter((change) => change.batchId === batchId);

  undoChanges(phone.log, batch);
  await phone.synchronize();

  expect(await log.readRows('bodyMetric')).toEqual([]);
});

test('does not send the message of an unexpected error', async ({ callTool, server }) => {
  vi.spyOn(server.services.entitlements, 'getTier').mockRejectedValueOnce(
    new Error('Failed query: select'),
  );

  await expect(callTool('get_overview')).rejects.toThrow(/^The server failed to handle the call/);
});
