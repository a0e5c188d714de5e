import { expect, test } from 'vitest';

import { addDays, getWeekRange, listDates, localDateSchema } from './localDate';

test('advances one calendar day across the start of daylight saving time', () => {
  expect(addDays('2026-03-28', 1)).toBe('2026-03-29');
});

test('counts Sunday as the last day of its week', () => {
  expect(getWeekRange('2026-06-14')).toEqual({ firstDate: '2026-06-08', lastDate: '2026-06-14' });
});

test('lists both ends of a range', () => {
  const dates = listDates({ firstDate: '2028-02-28', lastDate: '2028-03-01' });

  expect(dates).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test.each(['2026-02-30', '0000-01-01', '10/02/2026'])('rejects the date %s', (date) => {
  expect(localDateSchema.safeParse(date).success).toBe(false);
});
