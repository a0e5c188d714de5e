import { estimateDurationSec } from '@workout-meal-log/domain/plans';
import {
  getSetDistance,
  listSetEntries,
  type PlayerState,
  readTimer,
  type SetEntry,
} from '@workout-meal-log/domain/player';

const INTENSITIES = { rest: 0.2, easy: 0.35, moderate: 0.65, hard: 0.9, max: 1 };

export interface IntervalBar {
  id: number;
  /** The bar's share of the width, relative to the other bars. */
  weight: number;
  /** From 0 to 1, like `progress`. */
  intensity: number;
  progress: number;
}

function computeProgress(state: PlayerState, { set }: SetEntry, nowMs: number): number {
  if (set.status !== 'pending') return 1;
  const reading = set.id === state.currentSetId ? readTimer(state, nowMs) : null;
  if (reading?.phase !== 'work') return 0;
  if (reading.countdown) return Math.min(reading.elapsedSec / reading.countdown.totalSec, 1);
  return set.distanceM ? Math.min(getSetDistance(state) / set.distanceM, 1) : 0;
}

export function listIntervalBars(state: PlayerState, nowMs: number): IntervalBar[] {
  return listSetEntries(state.steps).map((entry) => {
    const { step, set } = entry;
    const durationSec = estimateDurationSec({
      type: state.type,
      steps: [{ ...step, sets: [set] }],
    });
    return {
      id: set.id,
      // The square root keeps short intervals visible beside a long warm-up.
      weight: Math.sqrt(Math.max(durationSec, 1)),
      intensity: INTENSITIES[step.kind === 'rest' ? 'rest' : (step.effort ?? 'moderate')],
      progress: computeProgress(state, entry, nowMs),
    };
  });
}
