import { rangeRight } from 'es-toolkit';

import { MS_PER_SECOND } from '../dates';
import type { PlayerState, PlayerTimer } from './playerState';
import { COUNT_IN_SEC } from './timers';

export const FINAL_COUNTDOWN_SEC = 5;

export type CueSound = 'tick' | 'start' | 'end';

interface Cue {
  sound: CueSound;
  atMs: number;
}

function listTicks(endsAtMs: number, tickCount: number): Cue[] {
  return rangeRight(1, tickCount + 1).map((remainingSec) => ({
    sound: 'tick',
    atMs: endsAtMs - remainingSec * MS_PER_SECOND,
  }));
}

/** Returns the cues of a timer in time order. */
function listCues({ phase, startedAtMs, endsAtMs }: PlayerTimer): Cue[] {
  const startCue: Cue = { sound: 'start', atMs: startedAtMs };
  if (endsAtMs === null) return [startCue];
  if (phase === 'countIn') return listTicks(endsAtMs, COUNT_IN_SEC);

  const endCue: Cue = { sound: 'end', atMs: endsAtMs };
  if (phase === 'rest') return [endCue];
  const ticks = listTicks(endsAtMs, FINAL_COUNTDOWN_SEC).filter(({ atMs }) => atMs > startedAtMs);
  return [startCue, ...ticks, endCue];
}

/** Returns the cue of the last second. Older cues were missed, and would now mislead. */
export function findDueCue(state: PlayerState, nowMs: number): Cue | null {
  if (!state.timer || state.pausedAtMs !== null) return null;
  const cue = listCues(state.timer).findLast(({ atMs }) => atMs <= nowMs);
  return cue && nowMs - cue.atMs < MS_PER_SECOND ? cue : null;
}
