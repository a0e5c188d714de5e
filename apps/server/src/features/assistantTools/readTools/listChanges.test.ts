import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { readAllPages } from '@workout-meal-log/test/support/assistant/callTool';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

test('lists the latest batch first, with its actor and changed fields', async ({
  callTool,
  log,
}) => {
  const workout = buildWorkout();
  await log.addRows('workout', [workout]);
  const { batchId } = await callTool('edit_entry', { id: workout.id, workout: { title: 'Push' } });

  expect(await callTool('list_changes')).toHaveProperty('batches.0', {
    batchId,
    actor: 'assistant',
    date: '2026-06-11',
    time: '05:30',
    changes: [
      {
        operation: 'update',
        entity: 'workout',
        id: workout.id,
        name: 'Push',
        date: '2026-06-10',
        changedFields: ['title'],
      },
    ],
  });
});

test('only counts the further changes of a large batch', async ({ callTool }) => {
  const rows = range(10, 30).map((day) => `2026-05-${day},80`);
  await callTool('import_csv', { csv: ['Date,Weight (kg)', ...rows].join('\n') });

  expect(await callTool('list_changes')).toHaveProperty('batches.0.furtherChangeCount', 13);
});

test('returns each batch once across pages', async ({ client, log }) => {
  const workouts = range(15).map(() => buildWorkout());
  await log.addRows('workout', workouts);

  const pages = await readAllPages(client, 'list_changes', {});

  // Onboarding wrote two batches.
  expect(pages.flatMap(({ batches }) => batches)).toHaveLength(17);
});
