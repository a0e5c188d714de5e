import { EQUIPMENT_TYPES, MUSCLES, searchExercises } from '@workout-meal-log/domain/exercises';
import { nameSchema } from '@workout-meal-log/domain/fields';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import { defineReadTool } from '../assistantTool';
import { listSimilarNames } from '../inputs/exerciseInput';
import { getPageByIndex, indexCursorSchema } from '../pages';

export const searchExercisesTool = defineReadTool({
  name: 'search_exercises',
  title: 'Search exercises',
  description:
    'Searches the exercise catalog and the user’s custom exercises, best match first. Other tools take an exercise by its name. measure is what a set counts. loadType is what a set’s weight means: the load (external), added to body weight (bodyweight), or assistance (assisted).',
  inputSchema: z.strictObject({
    query: nameSchema.optional().describe('One or two words of the name, such as "row"'),
    category: z.enum(WORKOUT_TYPES).optional(),
    muscle: z.enum(MUSCLES).optional(),
    equipment: z.enum(EQUIPMENT_TYPES).optional(),
    cursor: indexCursorSchema,
  }),
  read({ cursor, ...filters }, log) {
    const { views, nextCursor } = getPageByIndex(
      searchExercises(log.exercises, filters),
      cursor,
      (exercise) => pick(exercise, ['name', 'equipment', 'measure', 'loadType', 'primaryMuscles']),
    );
    const similarNames =
      filters.query && views.length === 0 ? listSimilarNames(filters.query, log) : null;
    return { exercises: views, similarNames, nextCursor };
  },
});
