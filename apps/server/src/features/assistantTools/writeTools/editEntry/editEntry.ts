import { compact } from 'es-toolkit';
import { z } from 'zod';

import { ToolInputError } from '../../../logTools';
import { defineWriteTool } from '../../assistantTool';
import { idInputSchema } from '../../inputs/idInput';
import { bodyMetricsEditSchema, draftBodyMetricsEdit } from './bodyMetricsEdit';
import { draftFoodEdit, foodEditSchema } from './foodEdit';
import { draftWorkoutEdit, workoutEditSchema } from './workoutEdit';

export const editEntryTool = defineWriteTool({
  name: 'edit_entry',
  title: 'Edit an entry',
  description:
    'Corrects one logged food entry, workout or body measurement. Give its id, and the one of food, workout and bodyMetrics that matches it, with only the fields that change; null clears a value. For a night use log_sleep, and for a planned workout update_plan.',
  isDestructive: true,
  inputSchema: z.strictObject({
    id: idInputSchema,
    food: foodEditSchema.optional(),
    workout: workoutEditSchema.optional(),
    bodyMetrics: bodyMetricsEditSchema.optional(),
  }),
  draft({ id, food, workout, bodyMetrics }, log) {
    if (compact([food, workout, bodyMetrics]).length === 1) {
      if (food) return draftFoodEdit(log, id, food);
      if (workout) return draftWorkoutEdit(log, id, workout);
      if (bodyMetrics) return draftBodyMetricsEdit(log, id, bodyMetrics);
    }
    throw new ToolInputError('Exactly one of food, workout and bodyMetrics is required.');
  },
});
