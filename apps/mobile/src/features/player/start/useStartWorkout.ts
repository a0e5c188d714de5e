import { useNavigation } from '@react-navigation/native';
import { isForgotten, type PlayerState, type StartRequest } from '@workout-meal-log/domain/player';

import { useAccount } from '../../../account/AccountContext';
import { usePlayerWrite } from '../hooks/usePlayerDispatch';
import { getNowMs, getPlayerStore } from '../store/playerStore';
import { startWorkout } from '../store/startWorkout';

/** A routine that is started again after it was forgotten is a new workout. */
function isSameWorkout(state: PlayerState, request: StartRequest, nowMs: number): boolean {
  const { plannedId = null, routineId = null, title } = request;
  if (plannedId !== null || state.plannedId !== null) return plannedId === state.plannedId;
  return routineId === state.routineId && title === state.title && !isForgotten(state, nowMs);
}

/** Opens the player directly over the tabs, where its resume bar is, and so closes any sheet. */
export function useOpenPlayer(): () => void {
  const navigation = useNavigation();
  return function openPlayer() {
    navigation.navigate('Tabs', undefined, { pop: true });
    navigation.navigate('Player');
  };
}

/**
 * Returns a function that starts a workout and opens the player. It resumes the same workout if
 * that is in progress, and asks the user if another one is.
 */
export function useStartWorkout(): (request: StartRequest) => void {
  const navigation = useNavigation();
  const { database, clock } = useAccount().log;
  const runWrite = usePlayerWrite();
  const openPlayer = useOpenPlayer();

  return function startOrResumeWorkout(request) {
    const state = getPlayerStore(database).getState();
    if (state && !isSameWorkout(state, request, getNowMs(clock))) {
      navigation.navigate('WorkoutInProgress', { request });
    } else if (runWrite((log) => startWorkout(log, request))) {
      openPlayer();
    }
  };
}
