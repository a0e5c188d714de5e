import { computeAsleepMin, selectOneNightPerDate } from '@workout-meal-log/domain/sleep';
import { meanBy } from 'es-toolkit';
import { z } from 'zod';

import { readRowsInRange } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { pastRangeShape, resolvePastRange } from '../inputs/dateInput';
import { dateCursorSchema, getNextDateCursor, getPageRange } from '../pages';
import { createNightView } from '../views/entryViews';

const DEFAULT_DAY_COUNT = 14;
const PAGE_DAY_COUNT = 92;

export const getSleepTool = defineReadTool({
  name: 'get_sleep',
  title: 'Get sleep',
  description: `Returns nights, oldest first, with local bed and wake times, and minutes asleep and in each stage. A night belongs to the date of waking, so last night is "today". Default: the last ${DEFAULT_DAY_COUNT} days; up to ${PAGE_DAY_COUNT} a page.`,
  inputSchema: z.strictObject({ ...pastRangeShape, cursor: dateCursorSchema }),
  async read(input, log) {
    const range = resolvePastRange(input, log.today, DEFAULT_DAY_COUNT);
    const pageRange = getPageRange(range, input.cursor, PAGE_DAY_COUNT);
    const nights = selectOneNightPerDate(await readRowsInRange(log, 'sleepNight', pageRange));
    return {
      ...pageRange,
      averageAsleepMin: nights.length > 0 ? Math.round(meanBy(nights, computeAsleepMin)) : null,
      nights: nights.map((night) => createNightView(night, log)),
      nextCursor: getNextDateCursor(range, pageRange.lastDate),
    };
  },
});
