import { describe, expect, test } from 'vitest';

import { findBuiltInExercise } from '../../exercises';
import { routineSchema } from '../plannedWorkout';
import { STARTER_ROUTINES } from './starterRoutines';

describe.each(STARTER_ROUTINES)('$title', (routine) => {
  test('is a valid routine', () => {
    expect(routineSchema.parse(routine)).toEqual(routine);
  });

  test('uses only built-in exercises', () => {
    const unknownSteps = routine.steps.filter(
      (step) => !findBuiltInExercise(step.exerciseId ?? ''),
    );

    expect(unknownSteps).toEqual([]);
  });
});
