import type { LocalDate } from '../dates';
import type { Step } from '../plans';
import type { WorkoutType } from '../workouts';
import { isEnduranceType, type PlayerState } from './playerState';
import { addSteps } from './stepEditing';

export interface StartRequest {
  title: string;
  type: WorkoutType;
  /** Empty for an empty workout or a free run. */
  steps: Step[];
  plannedId?: string | null;
  routineId?: string | null;
}

interface StartContext {
  workoutId: string;
  date: LocalDate;
  nowMs: number;
}

export function createPlayerState(
  { title, type, steps, plannedId = null, routineId = null }: StartRequest,
  { workoutId, date, nowMs }: StartContext,
): PlayerState {
  const emptyState: PlayerState = {
    workoutId,
    plannedId,
    routineId,
    title,
    type,
    notes: '',
    date,
    startedAtMs: nowMs,
    pausedAtMs: isEnduranceType(type) ? nowMs : null,
    pausedDurationMs: 0,
    lastSetId: null,
    lastSetElapsedSec: 0,
    steps: [],
    currentSetId: null,
    timer: null,
    isAutoAdvancing: false,
    isMuted: false,
    recentRoute: [],
    isRouteInterrupted: false,
    setStartDistanceM: 0,
    locationMode: 'gps',
    isRecordedByWatch: false,
  };
  return addSteps(emptyState, steps);
}
