import { draftSave } from '@workout-meal-log/domain/changes';
import {
  createManualNight,
  isPlausibleNight,
  MAX_NIGHT_HOURS,
} from '@workout-meal-log/domain/sleep';
import { z } from 'zod';

import { readRowById, resolveLoggedDay, ToolInputError } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { loggedDateSchema, timeSchema } from '../inputs/dateInput';
import { createNightView } from '../views/entryViews';

export const logSleepTool = defineWriteTool({
  name: 'log_sleep',
  title: 'Log or correct sleep',
  description:
    'Logs one night from its bed and wake times; given only a duration, count back from the usual wake time. A night belongs to the date of waking, so last night is "today". A date has one night: this replaces one that was entered before, and is shown instead of a tracker’s.',
  isDestructive: true,
  inputSchema: z.strictObject({
    bedtime: timeSchema,
    wakeTime: timeSchema,
    wakeDate: loggedDateSchema.default('today'),
  }),
  async draft(input, log) {
    const wakeDate = resolveLoggedDay(input.wakeDate, log.today);
    const night = createManualNight({ ...input, wakeDate }, log.timeZone, null);
    if (!isPlausibleNight(night)) {
      throw new ToolInputError(`wakeTime must be within ${MAX_NIGHT_HOURS} hours after bedtime.`);
    }
    const previousNight = await readRowById(log, 'sleepNight', night.id);
    return {
      drafts: [draftSave('sleepNight', previousNight, night)],
      result: { sleep: createNightView(night, log) },
    };
  },
});
