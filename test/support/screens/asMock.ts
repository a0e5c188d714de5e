import type { jest } from '@jest/globals';

/** Like `jest.mocked`, but the mock may return only the fields that the code under test reads. */
export function asMock<Args extends unknown[]>(mockedFunction: (...args: Args) => unknown) {
  return mockedFunction as jest.Mock<(...args: Args) => unknown>;
}
