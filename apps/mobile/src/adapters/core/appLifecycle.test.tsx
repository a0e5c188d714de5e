import { expect, jest, test } from '@jest/globals';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

test.each([
  { state: 'active', expected: true },
  { state: 'inactive', expected: true },
  { state: 'background', expected: false },
] as const)('isInForeground is $expected in the state $state', ({ state, expected }) => {
  AppState.currentState = state;

  expect(appLifecycle.isInForeground()).toBe(expected);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const unsubscribe = appLifecycle.subscribe(noop);

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
