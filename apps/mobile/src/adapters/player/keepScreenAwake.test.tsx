import { expect, jest, test } from '@jest/globals';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepScreenAwake } from './keepScreenAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('releases the lock that it took', () => {
  const release = keepScreenAwake();

  release();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('player');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('player');
});
