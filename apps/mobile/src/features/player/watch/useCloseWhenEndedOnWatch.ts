import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../../../account/AccountContext';
import { useShowToast } from '../../../components/toast/ToastContext';
import { getWatchActivityStore } from './watchActivityStore';

/** Returns to the tabs when the watch ends the workout, and opens the summary after Finish. */
export function useCloseWhenEndedOnWatch(): void {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const store = getWatchActivityStore(useAccount().log.database);

  useEffect(
    () =>
      store.subscribe(({ endedWorkout }, previousActivity) => {
        if (!endedWorkout || endedWorkout === previousActivity.endedWorkout) return;
        const { workoutId, isFinished } = endedWorkout;
        navigation.navigate('Tabs', undefined, { pop: true });
        if (isFinished) navigation.navigate('WorkoutSummary', { workoutId });
        else showToast({ message: 'Workout discarded on your watch' });
      }),
    [store, navigation, showToast],
  );
}
