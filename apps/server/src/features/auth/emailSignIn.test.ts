import { sessionSchema } from '@workout-meal-log/domain/api';
import { test } from '@workout-meal-log/test/support/serverTest';
import {
  createClientAddress,
  createSignInClient,
} from '@workout-meal-log/test/support/signInClient';
import { startTestServer } from '@workout-meal-log/test/support/testServer';
import { createTestEmail } from '@workout-meal-log/test/support/testUser';
import { like } from 'drizzle-orm';
import { countBy, range } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';

import { verifications } from '../../database/tables/auth';

async function countStatuses(requests: Promise<Response>[]) {
  return countBy(await Promise.all(requests), (response) => response.status);
}

function matchVerification(email: string) {
  return like(verifications.identifier, `%${email}`);
}

test('signs in with the emailed code', async ({ server }) => {
  const client = createSignInClient(server);
  const email = createTestEmail();
  const code = await client.requestCode(email);

  const response = await client.postRequest('email', { email, code });

  expect(await response.json()).toMatchObject({ email, signInMethod: 'email' });
});

test('opens the same account for another letter case of the address', async ({ server, user }) => {
  const client = createSignInClient(server);
  const email = String(user.session.email);
  const code = await client.requestCode(email);

  const response = await client.postRequest('email', { email: ` ${email.toUpperCase()}`, code });

  expect(sessionSchema.parse(await response.json()).userId).toBe(user.session.userId);
});

test('stores only a hash of the code', async ({ server }) => {
  const email = createTestEmail();

  await createSignInClient(server).requestCode(email);

  const [row] = await server.services.database
    .select()
    .from(verifications)
    .where(matchVerification(email));
  expect(row?.value).toMatch(/^[0-9a-f]{64}:0$/);
});

test('accepts a code once among concurrent attempts', async ({ server }) => {
  const client = createSignInClient(server);
  const email = createTestEmail();
  const code = await client.requestCode(email);

  const requests = range(10).map(() => client.postRequest('email', { email, code }));

  expect(await countStatuses(requests)).toEqual({ 200: 1, 401: 9 });
});

test('accepts the correct code during an incorrect attempt', async ({ server }) => {
  const client = createSignInClient(server);
  const email = createTestEmail();
  const code = await client.requestCode(email);

  const requests = [
    client.postRequest('email', { email, code: 'wrong1' }),
    client.postRequest('email', { email, code }),
  ];

  expect(await countStatuses(requests)).toEqual({ 200: 1, 401: 1 });
});

test('answers every overlapping code request for one address', async ({ server }) => {
  const emails = range(20).map(() => createTestEmail());

  const requests = emails.flatMap((email) =>
    range(5).map(() => createSignInClient(server).postRequest('email-code', { email })),
  );

  expect(await countStatuses(requests)).toEqual({ 200: 100 });
});

test('refuses an expired code', async ({ server }) => {
  const client = createSignInClient(server);
  const email = createTestEmail();
  const code = await client.requestCode(email);
  await server.services.database
    .update(verifications)
    .set({ expiresAt: new Date(0) })
    .where(matchVerification(email));

  const response = await client.postRequest('email', { email, code });

  expect(response.status).toBe(401);
});

test('refuses the code of another address', async ({ server }) => {
  const client = createSignInClient(server);
  const code = await client.requestCode(createTestEmail());

  const response = await client.postRequest('email', { email: createTestEmail(), code });

  expect(response.status).toBe(401);
});

test('refuses the correct code after three incorrect ones', async ({ server }) => {
  const client = createSignInClient(server);
  const email = createTestEmail();
  const code = await client.requestCode(email);
  for (const incorrectCode of ['wrong1', 'wrong2', 'wrong3']) {
    await client.postRequest('email', { email, code: incorrectCode });
  }

  const response = await client.postRequest('email', { email, code });

  expect(response.status).toBe(401);
});

test('sends at most five codes to one address, from any IP', async ({ server }) => {
  const email = createTestEmail();

  const requests = range(7).map(() =>
    createSignInClient(server).postRequest('email-code', { email }),
  );

  expect(await countStatuses(requests)).toEqual({ 200: 5, 429: 2 });
});

test('sends at most 20 codes for one IP, whatever the client prepends to it', async ({
  server,
}) => {
  const address = createClientAddress();

  const requests = range(22).map(() => {
    const client = createSignInClient(server, `${createClientAddress()}, ${address}`);
    return client.postRequest('email-code', { email: createTestEmail() });
  });

  expect(await countStatuses(requests)).toEqual({ 200: 20, 429: 2 });
});

test('refuses an address that contains a line break', async ({ server }) => {
  const email = 'a@example.com\r\nBcc: b@example.com';

  const response = await createSignInClient(server).postRequest('email-code', { email });

  expect(await response.json()).toMatchObject({ code: 'invalidRequest' });
});

test('tells the client when the mail server is down', async () => {
  const server = await startTestServer({
    mailer: { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) },
  });
  onTestFinished(server.stop);

  const response = await createSignInClient(server).postRequest('email-code', {
    email: createTestEmail(),
  });

  expect(await response.json()).toMatchObject({ code: 'mailUnavailable' });
});
