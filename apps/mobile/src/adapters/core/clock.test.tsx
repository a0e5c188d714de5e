import { afterEach, expect, jest, test } from '@jest/globals';

import { createClock } from './clock';

let mockSystemTimeZone: string;

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockSystemTimeZone }] }));

afterEach(() => void jest.restoreAllMocks());

/** Returns the spy of `resolvedOptions`. */
function setTimeZone(systemTimeZone: string, intlTimeZone = systemTimeZone) {
  mockSystemTimeZone = systemTimeZone;
  return jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({
    locale: 'en-US',
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: intlTimeZone,
  });
}

test('returns the time zone under the name that Intl accepts', () => {
  setTimeZone('Asia/Kolkata', 'Asia/Calcutta');

  expect(createClock().getTimeZone()).toBe('Asia/Calcutta');
});

test('follows a change of the system time zone', () => {
  setTimeZone('Europe/Berlin');
  const clock = createClock();

  setTimeZone('Asia/Tokyo');

  expect(clock.getTimeZone()).toBe('Asia/Tokyo');
});

test('resolves an unchanged time zone once', () => {
  const resolveOptions = setTimeZone('Europe/Berlin');
  const clock = createClock();

  clock.getTimeZone();
  clock.getTimeZone();

  expect(resolveOptions).toHaveBeenCalledTimes(1);
});
