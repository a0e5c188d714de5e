import { randomUUID } from 'node:crypto';

import { draftCreate } from '@workout-meal-log/domain/changes';
import { customExerciseSchema } from '@workout-meal-log/domain/exercises';
import { z } from 'zod';

import { ToolInputError } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { findExercise } from '../inputs/exerciseInput';

const { name, category, equipment, loadType, measure, primaryMuscles } = customExerciseSchema.shape;

export const createExerciseTool = defineWriteTool({
  name: 'create_exercise',
  title: 'Add a custom exercise',
  description:
    'Adds an exercise that search_exercises does not find under any name, so that it can be planned and logged. Prefer a catalog exercise, which has an animation and the user’s history.',
  isDestructive: false,
  inputSchema: z.strictObject({
    name,
    equipment,
    loadType: loadType.describe('external if every set has a weight'),
    primaryMuscles: primaryMuscles.default([]),
    category: category.default('strength'),
    measure: measure.default('reps').describe('What a set counts'),
  }),
  draft(input, log) {
    const existingExercise = findExercise(input.name, log);
    if (existingExercise) {
      throw new ToolInputError(
        `name is already in the catalog. Use ${JSON.stringify(existingExercise.name)}.`,
      );
    }
    const exercise = { ...input, id: randomUUID(), animationId: null, isArchived: false };
    return { drafts: [draftCreate('customExercise', exercise)], result: { exercise: input.name } };
  },
});
