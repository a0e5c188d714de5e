import { expect, jest, test } from '@jest/globals';
import { noop } from 'es-toolkit';
import { impactAsync, notificationAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test('plays success as a notification', () => {
  playHaptic('success');

  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});

test('reports an effect that the device cannot play', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(noop);
  jest.mocked(impactAsync).mockRejectedValueOnce(new Error('No vibrator'));

  playHaptic('lightImpact');
  await jest.advanceTimersByTimeAsync(0);

  expect(logError).toHaveBeenCalledWith(new Error('No vibrator'));
});
