import {
  applyPlayerAction,
  type PlayerAction,
  type PlayerState,
} from '@workout-meal-log/domain/player';
import { difference } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { cachePerDatabase } from '../../../database/cachePerDatabase';
import type { Log } from '../../../database/Log';
import { type Clock, getLocalNow } from '../../../services/Clock';
import { readActiveWorkout, saveActiveWorkout } from './activeWorkoutQueries';

/** Holds an account's workout in progress, or `null`. Screens and the driver subscribe to it. */
export const getPlayerStore = cachePerDatabase((database) =>
  createStore<PlayerState | null>(() => readActiveWorkout(database)),
);

export function getNowMs(clock: Clock): number {
  return Date.parse(clock.getNow());
}

/** An action can move the start to now, as Start run does. The date then follows. */
function applyActionNow(state: PlayerState, action: PlayerAction, clock: Clock): PlayerState {
  const nextState = applyPlayerAction(state, action, getNowMs(clock));
  if (nextState.startedAtMs === state.startedAtMs) return nextState;
  return { ...nextState, date: getLocalNow(clock).date };
}

/**
 * Applies `action` and saves the result. When the save throws, the workout still continues in
 * memory, and the next action saves it.
 */
export function dispatchPlayerAction({ database, clock }: Log, action: PlayerAction): void {
  const store = getPlayerStore(database);
  const previousState = store.getState();
  if (!previousState) return;

  const state = applyActionNow(previousState, action, clock);
  if (state === previousState) return;
  try {
    saveActiveWorkout(database, state, difference(state.recentRoute, previousState.recentRoute));
  } finally {
    store.setState(state, true);
  }
}
