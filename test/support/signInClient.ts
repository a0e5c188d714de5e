import { randomInt, randomUUID } from 'node:crypto';

import { postJson } from '@workout-meal-log/dev/server/postJson';
import { appleNonceResponseSchema } from '@workout-meal-log/domain/api';
import { invariant } from 'es-toolkit';

import type { TestServer } from './testServer';
import { createTestEmail } from './testUser';

/** Returns an address in a random /64 of the IPv6 documentation range, for use in a header. */
export function createClientAddress(): string {
  return `2001:db8:${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}::1`;
}

/** Calls the sign-in routes as a client whose own address is counted by the rate limits. */
export function createSignInClient(server: TestServer, forwardedFor = createClientAddress()) {
  function postRequest(route: string, body?: unknown): Promise<Response> {
    return postJson(`${server.url}/api/sign-in/${route}`, body, {
      'X-Forwarded-For': forwardedFor,
    });
  }

  async function requestCode(email: string): Promise<string> {
    await postRequest('email-code', { email });
    const sentCode = server.services.sentCodes.findLast((candidate) => candidate.email === email);
    invariant(sentCode, `No code was sent to ${email}`);
    return sentCode.code;
  }

  return { postRequest, requestCode };
}

/** Builds the body of an Apple sign-in. `claims` override those of a valid identity token. */
export async function buildAppleRequest(
  server: TestServer,
  claims = {},
  issuer = server.services.appleIssuer,
) {
  const nonceResponse = await createSignInClient(server).postRequest('apple-nonce');
  const { nonce } = appleNonceResponseSchema.parse(await nonceResponse.json());
  const identityToken = await issuer.signIdentityToken({
    sub: randomUUID(),
    email: createTestEmail(),
    email_verified: 'true',
    nonce,
    ...claims,
  });
  // The stand-ins for Apple accept an identity token as the code of its account.
  return { identityToken, authorizationCode: identityToken, nonce };
}
