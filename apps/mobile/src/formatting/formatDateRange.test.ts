import { expect, test } from 'vitest';

import { createDateFormatter } from './dateFormatter';
import { formatDateRange } from './formatDateRange';

const formatter = createDateFormatter({ locale: 'en-GB', timeZone: 'UTC', today: '2026-06-10' });

test.for([
  ['2026-10-12', '2026-10-18', '12 Oct – 18 Oct'],
  ['2025-10-12', '2025-10-18', '12 Oct – 18 Oct 2025'],
  ['2025-12-29', '2026-01-04', '29 Dec – 4 Jan'],
  ['2021-03-02', '2026-08-04', '2 Mar 2021 – 4 Aug 2026'],
] as const)('displays %s to %s as %s', ([firstDate, lastDate, expected]) => {
  expect(formatDateRange({ firstDate, lastDate }, formatter)).toBe(expected);
});
