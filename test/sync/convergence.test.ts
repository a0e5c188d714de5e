import { countChanges } from '@workout-meal-log/mobile/src/database/changeLog';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

import { readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';
import { readServerRows, type TestServer } from '../support/testServer';
import { connectTestUser, createTestUser } from '../support/testUser';
import { test } from '../support/twoInstancesTest';
import { actionArbitrary, PHONE_COUNT, runAction, type Simulation } from './syncActions';

const PROPERTY_OPTIONS = { seed: 20_260_610, numRuns: 30 };

/** The first phone syncs with the instance at `secondUrl`, and the others with `server`. */
async function startSimulation(server: TestServer, secondUrl: string): Promise<Simulation> {
  const user = await createTestUser(server.url);
  const clients = [
    connectTestUser(secondUrl, user.session),
    ...range(1, PHONE_COUNT).map(() => user),
  ];
  const phones = await Promise.all(clients.map((client) => startTestPhone(client)));
  return { server, user, phones, committedChanges: [] };
}

async function expectEqualReplicas({ server, user, phones }: Simulation) {
  for (const entity of ['foodEntry', 'workout', 'sleepNight'] as const) {
    const serverRows = await readServerRows(server, user, entity);
    for (const { log } of phones) expect(readAllRows(log, entity)).toEqual(serverRows);
  }
  for (const { log, reportedErrors } of phones) {
    expect(countChanges(log.database, 'pending')).toBe(0);
    expect(reportedErrors).toEqual([]);
  }
}

async function expectEachChangeStoredOnce({ server, user, committedChanges }: Simulation) {
  const { changes } = await user.pullPage();
  for (const { id } of committedChanges) {
    expect(changes.filter(({ change }) => change.id === id)).toHaveLength(1);
  }
  const addedMeals = committedChanges.filter(({ entity }) => entity === 'foodEntry');
  expect(await readServerRows(server, user, 'foodEntry')).toHaveLength(addedMeals.length);
}

test('all replicas converge under lost responses, restarts and concurrent edits', async ({
  server,
  secondInstance,
}) => {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 30, maxLength: 80, size: 'max' });

  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const simulation = await startSimulation(server, secondInstance.url);

    for (const action of actions) await runAction(simulation, action);
    // The first round uploads every queue at once, and the second distributes the result.
    await Promise.all(simulation.phones.map((phone) => phone.synchronize()));
    await Promise.all(simulation.phones.map((phone) => phone.synchronize()));

    await expectEqualReplicas(simulation);
    await expectEachChangeStoredOnce(simulation);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
