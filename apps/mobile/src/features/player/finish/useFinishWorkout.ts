import { StackActions, useNavigation } from '@react-navigation/native';
import type { Routine } from '@workout-meal-log/domain/plans';
import { createRoutineSteps, type PlayerState } from '@workout-meal-log/domain/player';
import { isEqual } from 'es-toolkit';

import { useRow } from '../../../account/useLogQuery';
import { useServices } from '../../../services/ServicesContext';
import { usePlayerWrite } from '../hooks/usePlayerDispatch';
import { type FinishOptions, finishWorkout } from '../store/endWorkout';

interface WorkoutFinisher {
  /** The routine that the workout started from, if its steps now differ. */
  changedRoutine: Routine | null;
  /** Logs the workout and opens its summary. After a failure the workout stays in progress. */
  finishAndOpenSummary: (options?: FinishOptions) => void;
}

export function useFinishWorkout(state: PlayerState): WorkoutFinisher {
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const runWrite = usePlayerWrite();
  const routine = useRow('routine', state.routineId ?? '');

  return {
    changedRoutine:
      routine && !isEqual(routine.steps, createRoutineSteps(state, routine.steps)) ? routine : null,
    finishAndOpenSummary(options) {
      // After the first of two quick taps, the summary has the focus.
      if (!navigation.isFocused() || !runWrite((log) => finishWorkout(log, options))) return;
      playHaptic('success');
      navigation.dispatch(StackActions.replace('WorkoutSummary', { workoutId: state.workoutId }));
    },
  };
}
