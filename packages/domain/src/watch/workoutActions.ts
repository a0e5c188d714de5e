// apps/mobile/targets/watch/Model/WorkoutActions.swift implements the same rules.
import { MS_PER_SECOND } from '../dates';
import { isEnduranceType } from '../player';
import { COUNT_IN_SEC, createTimer, shiftTimer } from '../player/timers';
import type { WatchProgress, WatchSet, WatchWorkout } from './messages';

export function getCurrentSet({ sets, progress }: WatchWorkout): WatchSet | null {
  return sets.find(({ id }) => id === progress.currentSetId) ?? null;
}

/** Returns the time that timers read, which stands still during a pause. */
export function getClockMs({ progress }: WatchWorkout, nowMs: number): number {
  return progress.pausedAtMs ?? nowMs;
}

export function getWatchElapsedSec(workout: WatchWorkout, nowMs: number): number {
  const { startedAtMs, progress } = workout;
  const elapsedMs = getClockMs(workout, nowMs) - startedAtMs - progress.pausedDurationMs;
  return Math.max(elapsedMs, 0) / MS_PER_SECOND;
}

/** Outside runs and rides only a timed set can be paused. */
export function canPause({ type, progress: { timer } }: WatchWorkout): boolean {
  return isEnduranceType(type) || (timer !== null && timer.phase !== 'rest');
}

/** A workout of sets needs one that is done or under way. Any other is logged for its time alone. */
export function canFinish({ type, sets, progress }: WatchWorkout): boolean {
  if (progress.timer?.phase === 'work' || sets.some(({ status }) => status === 'done')) return true;
  return isEnduranceType(type) || (sets.length === 0 && type !== 'strength');
}

function updateProgress(workout: WatchWorkout, changes: Partial<WatchProgress>): WatchWorkout {
  return { ...workout, progress: { ...workout.progress, ...changes } };
}

function startWork(workout: WatchWorkout, clockMs: number): WatchWorkout {
  const set = getCurrentSet(workout);
  const durationSec = set?.measure === 'time' ? set.durationSec : null;
  return updateProgress(workout, { timer: createTimer('work', clockMs, durationSec) });
}

function startTimedSet(workout: WatchWorkout, clockMs: number): WatchWorkout {
  const set = getCurrentSet(workout);
  if (set?.status !== 'pending' || !set.isTimed) return workout;
  if (!set.countIn) return startWork(workout, clockMs);
  return updateProgress(workout, { timer: createTimer('countIn', clockMs, COUNT_IN_SEC) });
}

function endRest(workout: WatchWorkout, clockMs: number): WatchWorkout {
  const restedWorkout = updateProgress(workout, { timer: null });
  return workout.progress.isAutoAdvancing ? startTimedSet(restedWorkout, clockMs) : restedWorkout;
}

/** Stores `endedSet`, and makes the next pending set current: a later one, else an earlier one. */
function moveToNextSet(workout: WatchWorkout, endedSet: WatchSet): WatchWorkout {
  const sets = workout.sets.map((set) => (set.id === endedSet.id ? endedSet : set));
  const laterSets = sets.slice(sets.indexOf(endedSet));
  const nextSet = [...laterSets, ...sets].find(({ status }) => status === 'pending');
  return updateProgress({ ...workout, sets }, { currentSetId: nextSet?.id ?? null });
}

/** `coveredM` is the distance that the watch has measured during the set. */
export function completeSet(workout: WatchWorkout, clockMs: number, coveredM = 0): WatchWorkout {
  const set = getCurrentSet(workout);
  if (!set) return endRest(workout, clockMs);

  const { timer } = workout.progress;
  const isMeasured = timer?.phase === 'work';
  const measuredValues = isMeasured && {
    durationSec: Math.round(Math.max(clockMs - timer.startedAtMs, 0) / MS_PER_SECOND),
    distanceM: coveredM > 0 ? coveredM : set.distanceM,
  };
  const nextWorkout = updateProgress(
    moveToNextSet(workout, { ...set, ...measuredValues, status: 'done' }),
    { isAutoAdvancing: isMeasured, lastSetElapsedSec: getWatchElapsedSec(workout, clockMs) },
  );
  if (set.restSec === 0 || !getCurrentSet(nextWorkout)) return endRest(nextWorkout, clockMs);
  return updateProgress(nextWorkout, { timer: createTimer('rest', clockMs, set.restSec) });
}

/** Skips the rest if one is running, and otherwise the current set. */
export function skipStep(workout: WatchWorkout, clockMs: number): WatchWorkout {
  const { timer, isAutoAdvancing } = workout.progress;
  const set = getCurrentSet(workout);
  if (!set || timer?.phase === 'rest') return endRest(workout, clockMs);

  const status = set.status === 'done' ? 'done' : 'skipped';
  const nextWorkout = updateProgress(moveToNextSet(workout, { ...set, status }), {
    isAutoAdvancing: isAutoAdvancing && timer !== null,
  });
  return endRest(nextWorkout, clockMs);
}

/** Later sets of the exercise that have no reps take them too. */
export function editReps(workout: WatchWorkout, reps: number): WatchWorkout {
  return editSets(workout, { reps }, (laterSet) => laterSet.reps === null);
}

/** Later sets of the exercise that had the same weight follow. */
export function editWeight(workout: WatchWorkout, weightKg: number | null): WatchWorkout {
  const previousWeightKg = getCurrentSet(workout)?.weightKg;
  return editSets(workout, { weightKg }, (laterSet) => laterSet.weightKg === previousWeightKg);
}

function editSets(
  workout: WatchWorkout,
  changes: Partial<WatchSet>,
  inheritsChanges: (laterSet: WatchSet) => boolean,
): WatchWorkout {
  const currentSet = getCurrentSet(workout);
  if (!currentSet) return workout;

  const inheritingSets = workout.sets
    .slice(workout.sets.indexOf(currentSet))
    .filter((set) => set.exerciseId === currentSet.exerciseId && set.kind === currentSet.kind)
    .filter((set) => set.status === 'pending' && inheritsChanges(set));
  const editedSets = [currentSet, ...inheritingSets];
  const sets = workout.sets.map((set) => (editedSets.includes(set) ? { ...set, ...changes } : set));
  return { ...workout, sets };
}

export function pauseWorkout(workout: WatchWorkout, nowMs: number): WatchWorkout {
  return updateProgress(workout, { pausedAtMs: getClockMs(workout, nowMs) });
}

/** Ends a pause, and starts the current timed set unless a timer is already running. */
export function playWorkout(workout: WatchWorkout, nowMs: number): WatchWorkout {
  const { timer, pausedDurationMs } = workout.progress;
  const pauseMs = nowMs - getClockMs(workout, nowMs);
  const playingWorkout = updateProgress(workout, {
    timer: timer && shiftTimer(timer, pauseMs),
    isAutoAdvancing: true,
    pausedAtMs: null,
    pausedDurationMs: pausedDurationMs + pauseMs,
  });
  return timer ? playingWorkout : startTimedSet(playingWorkout, nowMs);
}

function endTimer(workout: WatchWorkout, endsAtMs: number): WatchWorkout {
  const phase = workout.progress.timer?.phase;
  if (phase === 'countIn') return startWork(workout, endsAtMs);
  return phase === 'work' ? completeSet(workout, endsAtMs) : endRest(workout, endsAtMs);
}

/** Ends each timer that has run out, at its own end time, as the phone does. */
export function advanceTimers(workout: WatchWorkout, nowMs: number): WatchWorkout {
  const endsAtMs = workout.progress.timer?.endsAtMs ?? Infinity;
  if (endsAtMs > getClockMs(workout, nowMs)) return workout;
  return advanceTimers(endTimer(workout, endsAtMs), nowMs);
}
