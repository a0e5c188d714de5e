import { findDueCue, isLocationNeeded, type PlayerState } from '@workout-meal-log/domain/player';

import { getNowMs } from '../store/playerStore';
import type { DriverContext } from './DriverContext';

const TICK_INTERVAL_MS = 100;

/** Returns a function that turns a resource on or off, and ignores a repeated value. */
function createToggle(acquire: () => () => void): (isOn: boolean) => void {
  let release: (() => void) | null = null;
  return (isOn) => {
    if (isOn) {
      release ??= acquire();
    } else {
      release?.();
      release = null;
    }
  };
}

function isTimerRunning(state: PlayerState | null): boolean {
  return state !== null && state.timer !== null && state.pausedAtMs === null;
}

/** A rest between lifts needs only its scheduled alert, and GPS keeps the app running by itself. */
function isBackgroundSessionNeeded(state: PlayerState | null): boolean {
  return (
    state !== null && isTimerRunning(state) && state.isAutoAdvancing && !isLocationNeeded(state)
  );
}

/** Advances the timers and plays their cues. */
export function driveTimers({ services, store, dispatch }: DriverContext): () => void {
  const { clock, cuePlayer, playHaptic } = services;
  let lastCueAtMs = 0;

  function playDueCue(state: PlayerState | null): void {
    const cue = state && findDueCue(state, getNowMs(clock));
    if (!cue || cue.atMs <= lastCueAtMs) return;
    lastCueAtMs = cue.atMs;
    playHaptic(cue.sound === 'tick' ? 'lightImpact' : 'success');
    if (!state.isMuted) cuePlayer.playSound(cue.sound);
  }

  function handleTick(): void {
    dispatch({ type: 'tick' });
    playDueCue(store.getState());
  }

  const toggleInterval = createToggle(() => {
    const interval = setInterval(handleTick, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  });
  const toggleBackgroundSession = createToggle(() =>
    cuePlayer.startBackgroundSession(store.getState()?.title ?? '', handleTick),
  );

  function updateTickSources(state: PlayerState | null): void {
    toggleInterval(isTimerRunning(state));
    toggleBackgroundSession(isBackgroundSessionNeeded(state));
  }

  dispatch({ type: 'tick' });
  updateTickSources(store.getState());
  const unsubscribe = store.subscribe((state, previousState) => {
    // The end of one timer coincides with the first cue of the next, and takes precedence.
    playDueCue(previousState);
    playDueCue(state);
    updateTickSources(state);
  });

  return () => {
    unsubscribe();
    updateTickSources(null);
  };
}
