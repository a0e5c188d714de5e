import { randomUUID } from 'node:crypto';

import { nameSchema } from '@workout-meal-log/domain/fields';
import { z } from 'zod';

import { createReply, defineTool } from '../logTool';
import { requireExercise } from '../nameInput';

export const showExerciseTool = defineTool({
  name: 'showExercise',
  description: 'Explain and show how to do an exercise or a pose.',
  inputSchema: z.object({ exercise: nameSchema }),
  run(input, { exercises }) {
    const { id, name, steps } = requireExercise(exercises, input.exercise);
    if (steps.length === 0)
      return createReply(`${name} is your own exercise, so I have no steps for it.`);
    return createReply(steps.join(' '), { id: randomUUID(), kind: 'exercise', exerciseId: id });
  },
});
