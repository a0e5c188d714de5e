import { type LocalDate, MS_PER_SECOND } from '../dates';
import type { Step } from '../plans';
import type { RoutePoint, SetValues, WorkoutType } from '../workouts';

export interface PlayerSet extends SetValues {
  /** Unique among the sets of one workout. */
  id: number;
  status: 'pending' | 'done' | 'skipped';
  rpe: number | null;
  /** The weight that the set had before the user edited it. */
  prefilledWeightKg: number | null;
  /** The user has changed one of its values. */
  isEdited: boolean;
  /** What the timer and GPS measured. It replaces the targets in the log. */
  measured: Pick<SetValues, 'durationSec' | 'distanceM'> | null;
}

export interface PlayerStep extends Omit<Step, 'sets'> {
  /** Unique among the steps of one workout. */
  id: number;
  sets: PlayerSet[];
  /** The round of its group in which the first set is done. Above 0 for a step that joined late. */
  firstRoundIndex: number;
}

/** A timer is two timestamps, so it stays correct while the app is suspended or not running. */
export interface PlayerTimer {
  phase: 'countIn' | 'work' | 'rest';
  startedAtMs: number;
  /** `null` for work that ends at a distance, or when the user completes it. */
  endsAtMs: number | null;
}

/** A workout in progress. Times are epoch milliseconds. */
export interface PlayerState {
  /** The id of the `Workout` that Finish creates. */
  workoutId: string;
  plannedId: string | null;
  routineId: string | null;
  title: string;
  type: WorkoutType;
  notes: string;
  /** The local date of `startedAtMs`. */
  date: LocalDate;
  startedAtMs: number;
  pausedAtMs: number | null;
  /** The sum of the pauses that have ended. */
  pausedDurationMs: number;
  /** The set that was completed last, and the elapsed time at that moment. */
  lastSetId: number | null;
  lastSetElapsedSec: number;
  steps: PlayerStep[];
  /** During a rest, the set that follows it. Never a set of a rest step. */
  currentSetId: number | null;
  timer: PlayerTimer | null;
  /** `true` after a timed set: the next timed set then starts without a tap. */
  isAutoAdvancing: boolean;
  isMuted: boolean;
  /** The newest route points. The whole route is stored apart, because it only grows. */
  recentRoute: RoutePoint[];
  /** `true` from a pause until the next route point, which then adds no distance. */
  isRouteInterrupted: boolean;
  /** The route distance at which the current timed set began. */
  setStartDistanceM: number;
  /**
   * `indoor` is the user's choice, `unavailable` means that the device refuses its location, and
   * `watch` that the workout was started on the Apple Watch, which measures the distance.
   */
  locationMode: 'gps' | 'indoor' | 'unavailable' | 'watch';
  /** The Apple Watch runs a workout session, and so saves the workout to the health store. */
  isRecordedByWatch: boolean;
}

/** A run or a ride: it has a route, a pace and a total distance. */
export function isEnduranceType(type: WorkoutType): boolean {
  return type === 'run' || type === 'ride';
}

/** A run or a ride is paused until its first Start, so that GPS can find a position. */
export function isAwaitingStart(state: PlayerState): boolean {
  return state.pausedAtMs === state.startedAtMs && !state.isAutoAdvancing;
}

/** The current set is being counted in or timed. */
export function isSetInProgress({ timer }: PlayerState): boolean {
  return timer !== null && timer.phase !== 'rest';
}

/** Returns the time that timers read, which stands still during a pause. */
export function getTimerNowMs(state: PlayerState, nowMs: number): number {
  return state.pausedAtMs ?? nowMs;
}

/** Excludes pauses. */
export function getElapsedSec(state: PlayerState, nowMs: number): number {
  const elapsedMs = getTimerNowMs(state, nowMs) - state.startedAtMs - state.pausedDurationMs;
  return Math.max(elapsedMs, 0) / MS_PER_SECOND;
}
