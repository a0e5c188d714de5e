import { expect, jest, test } from '@jest/globals';
import { signInAsync } from 'expo-apple-authentication';

import { appleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationButtonStyle: {},
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(async ({ nonce }: { nonce: string }) => ({
    identityToken: `token for ${nonce}`,
    authorizationCode: 'code-1',
  })),
}));

function rejectSignIn(code: string) {
  jest.mocked(signInAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('returns the identity token for the nonce, with the authorization code', async () => {
  expect(await appleSignIn.requestCredential('nonce-1')).toEqual({
    identityToken: 'token for nonce-1',
    authorizationCode: 'code-1',
  });
});

test('returns null when the user cancels', async () => {
  rejectSignIn('ERR_REQUEST_CANCELED');

  expect(await appleSignIn.requestCredential('nonce-1')).toBeNull();
});

test('rejects after any other failure', async () => {
  rejectSignIn('ERR_REQUEST_FAILED');

  await expect(appleSignIn.requestCredential('nonce-1')).rejects.toThrow('ERR_REQUEST_FAILED');
});
