import { type Instant, type LocalDateTime, toLocalDateTime } from '@workout-meal-log/domain/dates';

export interface Clock {
  getNow: () => Instant;
  /** Returns the device's current IANA time zone. */
  getTimeZone: () => string;
}

export function getLocalNow(clock: Clock): LocalDateTime {
  return toLocalDateTime(clock.getNow(), clock.getTimeZone());
}
