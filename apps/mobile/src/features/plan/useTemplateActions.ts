import { draftCreate } from '@workout-meal-log/domain/changes';
import {
  createPlannedWorkout,
  createRoutine,
  type PlannedWorkout,
  type WorkoutTemplate,
} from '@workout-meal-log/domain/plans';
import { useState } from 'react';

import { useCommit } from '../../account/useCommit';
import { useFormatter } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';

interface TemplateActions {
  planTemplate: (
    template: WorkoutTemplate,
    plan: Pick<PlannedWorkout, 'date' | 'routineId'>,
  ) => void;
  saveAsRoutine: (template: WorkoutTemplate) => void;
  commitError: string | null;
}

/** For a sheet that creates one row and closes. Calls `onDone` after a successful write. */
export function useTemplateActions(onDone: () => void): TemplateActions {
  const { formatDate } = useFormatter();
  const { commit, commitError } = useCommit();
  // Constant while the sheet is open, so a double tap creates one row.
  const [id] = useState(useServices().createId);

  return {
    commitError,
    planTemplate(template, { date, routineId }) {
      const plan = createPlannedWorkout(template, { id, date, routineId });
      const confirmation = `Planned for ${formatDate(date, 'medium')}`;
      if (commit([draftCreate('plannedWorkout', plan)], { confirmation })) onDone();
    },
    saveAsRoutine(template) {
      const draft = draftCreate('routine', createRoutine(template, id));
      if (commit([draft], { confirmation: 'Saved to your routines' })) onDone();
    },
  };
}
