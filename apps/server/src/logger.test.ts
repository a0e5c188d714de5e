import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildChange } from '@workout-meal-log/test/builders/changes';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { test } from '@workout-meal-log/test/support/serverTest';
import { fetchAsUser } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

test('logs a failed query without the values of the row', async ({ server, user }) => {
  await server.services.database.execute(
    'alter table food_entries add constraint failing_check check (kcal < 0)',
  );
  const change = buildChange(draftCreate('foodEntry', buildFoodEntry({ description: 'Tiramisu' })));

  await expect(user.pushChanges([change])).rejects.toMatchObject({ code: 'internalError' });

  expect(server.logLines.join('')).toContain('failing_check');
  expect(server.logLines.join('')).not.toContain('Tiramisu');
});

test('logs the method, route and status of a request', async ({ server, user }) => {
  await user.pullPage();

  expect(JSON.parse(String(server.logLines.at(-1)))).toMatchObject({
    method: 'GET',
    route: '/api/changes',
    status: 200,
  });
});

test('does not log the query string of a request', async ({ server, user }) => {
  await fetchAsUser(user, '/api/entitlements?code=private-value');

  expect(server.logLines.at(-1)).toContain('/api/entitlements');
  expect(server.logLines.at(-1)).not.toContain('private-value');
});
