import { getCalendars } from 'expo-localization';

import type { Clock } from '../../services/Clock';

/**
 * Hermes on iOS rejects names that are missing from Apple's list, such as Asia/Kolkata, until it
 * has resolved them as the default time zone. The name must therefore come from Intl.
 */
function resolveDefaultTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function readSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

export function createClock(): Clock {
  let systemTimeZone = readSystemTimeZone();
  let timeZone = resolveDefaultTimeZone();

  return {
    getNow: () => new Date().toISOString(),
    getTimeZone() {
      // Constructing a DateTimeFormat is slow, so it is repeated only after a change.
      if (readSystemTimeZone() !== systemTimeZone) {
        systemTimeZone = readSystemTimeZone();
        timeZone = resolveDefaultTimeZone();
      }
      return timeZone;
    },
  };
}
