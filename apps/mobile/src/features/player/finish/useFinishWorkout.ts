import { StackActions, useNavigation } from '@react-navigation/native';

import { useServices } from '../../../services/ServicesContext';
import { usePlayerWrite } from '../hooks/usePlayerDispatch';
import { type FinishOptions, finishWorkout } from '../store/endWorkout';

/**
 * Returns a function that logs the workout and opens its summary. After a failure the workout stays
 * in progress.
 */
export function useFinishWorkout(workoutId: string): (options?: FinishOptions) => void {
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const runWrite = usePlayerWrite();

  return function finishAndOpenSummary(options) {
    // After the first of two quick taps, the summary has the focus.
    if (!navigation.isFocused() || !runWrite((log) => finishWorkout(log, options))) return;
    playHaptic('success');
    navigation.dispatch(StackActions.replace('WorkoutSummary', { workoutId }));
  };
}
