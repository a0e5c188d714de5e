import { expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createNativeGarminServices } from './createNativeGarminServices';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  WebBrowserResultType: { CANCEL: 'cancel', DISMISS: 'dismiss' },
}));

const CONSENT_URL = 'https://example.com/consent';
const RETURN_URL = 'workoutmeallog://garmin';

test('passes the consent URL and the return URL to the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  await createNativeGarminServices().openAuthSession(CONSENT_URL, RETURN_URL);

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(CONSENT_URL, RETURN_URL);
});

test('resolves to the URL that the browser was redirected to', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: `${RETURN_URL}?code=1` });

  const url = await createNativeGarminServices().openAuthSession(CONSENT_URL, RETURN_URL);

  expect(url).toBe('workoutmeallog://garmin?code=1');
});

test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  'resolves to null after %s',
  async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    expect(await createNativeGarminServices().openAuthSession(CONSENT_URL, RETURN_URL)).toBeNull();
  },
);
