import type { Step } from '../plans';
import { excludeIdleTime } from './idleTime';
import { getTimerNowMs, type PlayerState } from './playerState';
import { advanceTimers, completeSet, reopenSet, selectSet, skipSet } from './setProgress';
import {
  addSet,
  addSteps,
  editSet,
  linkStep,
  moveStep,
  removeSet,
  removeStep,
  type SetChanges,
  swapStep,
} from './stepEditing';
import { adjustRest, endObsoletePause, pauseWorkout, playWorkout, skipRest } from './timers';
import { type LocationFix, recordFix } from './tracking';
import { updateStep } from './updateSteps';

type StepChanges = Partial<Pick<Step, 'notes' | 'restSec'>>;
type WorkoutChanges = Partial<Pick<PlayerState, 'notes' | 'isMuted'>>;

export type PlayerAction =
  | { type: 'tick' }
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'completeSet'; setId: number }
  | { type: 'reopenSet'; setId: number }
  | { type: 'selectSet'; setId: number }
  | { type: 'skipSet' }
  | { type: 'adjustRest'; deltaSec: number }
  | { type: 'skipRest' }
  | { type: 'recordFix'; fix: LocationFix }
  | { type: 'setLocationMode'; locationMode: PlayerState['locationMode'] }
  | { type: 'editSet'; setId: number; changes: SetChanges }
  | { type: 'addSet'; stepId: number }
  | { type: 'removeSet'; setId: number }
  | { type: 'editStep'; stepId: number; changes: StepChanges }
  | { type: 'addSteps'; steps: Step[] }
  | { type: 'removeStep'; stepId: number }
  | { type: 'swapStep'; stepId: number; replacement: Step }
  | { type: 'moveStep'; stepId: number; offset: 1 | -1 }
  | { type: 'linkStep'; stepId: number; isLinkedToNext: boolean }
  | { type: 'editWorkout'; changes: WorkoutChanges };

function applyAction(state: PlayerState, action: PlayerAction, nowMs: number): PlayerState {
  const timerNowMs = getTimerNowMs(state, nowMs);
  switch (action.type) {
    case 'tick':
      return state;
    case 'play':
      return playWorkout(excludeIdleTime(state, nowMs), nowMs);
    case 'pause':
      return pauseWorkout(state, nowMs);
    case 'completeSet':
      return completeSet(excludeIdleTime(state, nowMs), action.setId, timerNowMs);
    case 'reopenSet':
      return reopenSet(state, action.setId);
    case 'selectSet':
      return selectSet(state, action.setId);
    case 'skipSet':
      return skipSet(state, timerNowMs);
    case 'adjustRest':
      return adjustRest(state, action.deltaSec, timerNowMs);
    case 'skipRest':
      return skipRest(state, timerNowMs);
    case 'recordFix':
      return recordFix(state, action.fix, timerNowMs);
    case 'setLocationMode':
      return { ...state, locationMode: action.locationMode, isRouteInterrupted: true };
    case 'editSet':
      return editSet(state, action.setId, action.changes);
    case 'addSet':
      return addSet(state, action.stepId);
    case 'removeSet':
      return removeSet(state, action.setId);
    case 'editStep':
      return updateStep(state, action.stepId, action.changes);
    case 'addSteps':
      return addSteps(state, action.steps);
    case 'removeStep':
      return removeStep(state, action.stepId);
    case 'swapStep':
      return swapStep(state, action.stepId, action.replacement);
    case 'moveStep':
      return moveStep(state, action.stepId, action.offset);
    case 'linkStep':
      return linkStep(state, action.stepId, action.isLinkedToNext);
    case 'editWorkout':
      return { ...state, ...action.changes };
  }
}

/**
 * The player's state machine: ends the timers that ran out before `nowMs`, then applies `action`.
 * A `tick` that ends no timer returns `state` itself.
 */
export function applyPlayerAction(
  state: PlayerState,
  action: PlayerAction,
  nowMs: number,
): PlayerState {
  // The system may deliver fixes late and in batches, so each is applied at its own time.
  const actionMs = action.type === 'recordFix' ? Math.min(action.fix.timeMs, nowMs) : nowMs;
  const advancedState = advanceTimers(state, getTimerNowMs(state, actionMs));
  return endObsoletePause(applyAction(advancedState, action, actionMs), nowMs);
}
