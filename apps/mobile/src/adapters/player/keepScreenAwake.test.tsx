import { expect, jest, test } from '@jest/globals';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepScreenAwake } from './keepScreenAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('acquires the wake lock of the player', () => {
  keepScreenAwake();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('player');
});

test('releases the wake lock of the player', () => {
  const releaseLock = keepScreenAwake();

  releaseLock();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('player');
});
