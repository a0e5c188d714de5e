import {
  getCurrentEntry,
  isSetInProgress,
  type PlayerState,
  readTimer,
} from '@workout-meal-log/domain/player';
import { getRouteDistance } from '@workout-meal-log/domain/routes';
import { toDisplayValue, toStoredValue } from '@workout-meal-log/domain/units';
import { compact } from 'es-toolkit';

import { getNowMs } from '../store/playerStore';
import type { DriverContext } from './DriverContext';
import { spellDistance, spellDuration, spellSet } from './spokenText';

interface Transition {
  state: PlayerState;
  previousState: PlayerState;
}

function describeStepChange(
  { state, previousState }: Transition,
  context: DriverContext,
): string | null {
  const isSameSet = state.currentSetId === previousState.currentSetId;
  const isSamePhase = isSetInProgress(state) === isSetInProgress(previousState);
  if (!state.isAutoAdvancing || (isSameSet && isSamePhase)) return null;

  const entry = getCurrentEntry(state);
  if (!entry) return 'All steps done';
  if (isSetInProgress(state)) {
    return spellSet(entry, context.readExercise(entry.step).name, context.readFormatter());
  }
  const rest = readTimer(state, getNowMs(context.services.clock))?.countdown;
  return rest && isSetInProgress(previousState) ? `Rest, ${spellDuration(rest.totalSec)}` : null;
}

/** Describes each whole kilometre or mile, with the time so far. */
function describeSplit(
  { state, previousState }: Transition,
  context: DriverContext,
): string | null {
  const point = state.recentRoute.at(-1);
  if (!point || state.recentRoute === previousState.recentRoute) return null;

  const formatter = context.readFormatter();
  const unit = formatter.units.distance;
  const splitEndM = toStoredValue(Math.floor(toDisplayValue(point.distanceM, unit)), unit);
  if (splitEndM <= getRouteDistance(previousState.recentRoute)) return null;
  return `${spellDistance(splitEndM, formatter)} in ${spellDuration(point.offsetSec)}`;
}

/** Speaks step changes and splits, for a user who cannot look at the screen. */
export function driveAnnouncements(context: DriverContext): () => void {
  return context.store.subscribe((state, previousState) => {
    if (!state || !previousState || state.isMuted) return;
    const transition = { state, previousState };
    const texts = [describeStepChange(transition, context), describeSplit(transition, context)];
    for (const text of compact(texts)) context.services.cuePlayer.speak(text);
  });
}
