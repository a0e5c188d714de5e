import { getUpcomingEntry, isEnduranceType } from '@workout-meal-log/domain/player';
import { isEqual, mapValues } from 'es-toolkit';

import type { RestCountdown } from '../../../services/PlayerServices';
import { describeSetPosition } from '../describeEntry';
import { describeSetTarget } from '../describeSetTarget';
import { REST_BUTTONS } from '../restButtons';
import { getNowMs } from '../store/playerStore';
import type { DriverContext } from './DriverContext';

/** A rest within a run or a ride is one of its intervals, and is announced instead. */
function createCountdown({
  store,
  readExercise,
  readFormatter,
}: DriverContext): RestCountdown | null {
  const state = store.getState();
  if (state?.timer?.phase !== 'rest' || isEnduranceType(state.type)) return null;
  const { startedAtMs, endsAtMs } = state.timer;
  const entry = getUpcomingEntry(state);
  if (!entry || endsAtMs === null) return null;

  const exercise = readExercise(entry.step);
  return {
    startedAtMs,
    endsAtMs,
    nextSetTitle: `${exercise.name} · ${describeSetPosition(entry)}`,
    nextSetTarget: describeSetTarget(entry, exercise, readFormatter()),
    buttonLabels: mapValues(REST_BUTTONS, ({ label }) => label),
  };
}

/** Mirrors the rest timer on the lock screen, and applies the buttons that are pressed there. */
export function driveRestNotification(context: DriverContext): () => void {
  const { restTimerNotifier, appLifecycle, clock, reportError } = context.services;
  // `undefined` until the first update, because the last process may have left a countdown.
  let shownCountdown: RestCountdown | null | undefined;
  let lastUpdate = Promise.resolve();

  async function applyCountdown(countdown: RestCountdown | null): Promise<void> {
    if (!countdown) return restTimerNotifier.cancel();
    // iOS shows a Live Activity even when notifications are denied, so the result is not checked.
    await restTimerNotifier.requestPermission();
    await restTimerNotifier.show(countdown);
  }

  // Updates are chained, so that a slow `show` cannot finish after the `cancel` that followed it.
  function setCountdown(countdown: RestCountdown | null): void {
    if (isEqual(countdown, shownCountdown)) return;
    shownCountdown = countdown;
    lastUpdate = lastUpdate.then(() => applyCountdown(countdown)).catch(reportError);
  }

  function updateCountdown(): void {
    const countdown = createCountdown(context);
    const hasRunOut = (shownCountdown?.endsAtMs ?? Infinity) <= getNowMs(clock);
    // Cancelling now would remove the alert before the user has seen it.
    if (!countdown && hasRunOut && !appLifecycle.isInForeground()) return;
    setCountdown(countdown);
  }

  updateCountdown();
  const unsubscribeFunctions = [
    context.store.subscribe(updateCountdown),
    appLifecycle.subscribe(updateCountdown),
    restTimerNotifier.subscribe((buttonId) => context.dispatch(REST_BUTTONS[buttonId].action)),
  ];

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    setCountdown(null);
  };
}
