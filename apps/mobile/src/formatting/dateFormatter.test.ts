import { expect, test } from 'vitest';

import { createDateFormatter } from './dateFormatter';

const formatter = createDateFormatter({
  locale: 'en-GB',
  timeZone: 'America/Los_Angeles',
  today: '2026-01-01',
});

test('keeps a local date in a time zone west of UTC', () => {
  expect(formatter.formatDate('2026-06-10', 'short')).toBe('10 Jun');
});

test('names yesterday across New Year', () => {
  expect(formatter.formatRelativeDate('2025-12-31')).toBe('Yesterday');
});

test('shows the year of a date in another year', () => {
  expect(formatter.formatRelativeDate('2025-12-30')).toBe('30 Dec 2025');
});

test('shows an instant in the time zone of the phone', () => {
  expect(formatter.formatTime('2026-01-01T22:30:00.000Z')).toBe('14:30');
});

test('does not shift a local time', () => {
  expect(formatter.formatLocalTime('22:30')).toBe('22:30');
});
