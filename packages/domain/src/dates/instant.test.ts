import { expect, test } from 'vitest';

import { countMinutesBetween, moveByDays, toInstant, toLocalDateTime } from './instant';

test('dates an evening west of UTC by the local day', () => {
  const dateTime = toLocalDateTime('2026-06-11T03:30:00.000Z', 'America/Los_Angeles');

  expect(dateTime).toEqual({ date: '2026-06-10', time: '20:30' });
});

test('dates an early morning east of UTC by the local day', () => {
  const dateTime = toLocalDateTime('2026-06-07T12:30:00.000Z', 'Pacific/Auckland');

  expect(dateTime).toEqual({ date: '2026-06-08', time: '00:30' });
});

test('applies the UTC offset of the given date', () => {
  const instant = toInstant({ date: '2026-01-15', time: '00:20' }, 'Europe/Berlin');

  expect(instant).toBe('2026-01-14T23:20:00.000Z');
});

test('omits the skipped hour when daylight saving time starts', () => {
  const start = toInstant({ date: '2026-03-28', time: '23:00' }, 'Europe/Berlin');
  const end = toInstant({ date: '2026-03-29', time: '07:00' }, 'Europe/Berlin');

  expect(countMinutesBetween(start, end)).toBe(420);
});

test('counts the repeated hour when daylight saving time ends', () => {
  const start = toInstant({ date: '2026-10-31', time: '23:00' }, 'America/New_York');
  const end = toInstant({ date: '2026-11-01', time: '07:00' }, 'America/New_York');

  expect(countMinutesBetween(start, end)).toBe(540);
});

test('dates an instant in UTC when the device does not know the time zone', () => {
  const dateTime = toLocalDateTime('2026-06-11T03:30:00.000Z', 'Europe/Unknown');

  expect(dateTime).toEqual({ date: '2026-06-11', time: '03:30' });
});

test('reads a local time as UTC when the device does not know the time zone', () => {
  const instant = toInstant({ date: '2026-06-11', time: '03:30' }, 'Europe/Unknown');

  expect(instant).toBe('2026-06-11T03:30:00.000Z');
});

test('keeps the local time in a move across a clock change', () => {
  expect(moveByDays('2026-03-28T11:00:00.000Z', 1, 'Europe/Berlin')).toBe(
    '2026-03-29T10:00:00.000Z',
  );
});

test('keeps the seconds in a move by zero days', () => {
  expect(moveByDays('2026-06-10T06:00:41.000Z', 0, 'America/Los_Angeles')).toBe(
    '2026-06-10T06:00:41.000Z',
  );
});
