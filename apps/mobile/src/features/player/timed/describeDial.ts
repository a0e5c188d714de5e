import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import {
  FINAL_COUNTDOWN_SEC,
  getElapsedSec,
  getSetDistance,
  getTotalDistance,
  isLocationNeeded,
  type PlayerState,
  readTimer,
  type SetEntry,
} from '@workout-meal-log/domain/player';
import { toDisplayValue, UNITS } from '@workout-meal-log/domain/units';

import type { QuantityFormatter } from '../../../formatting/quantityFormatter';

const TWO_DECIMALS = { fractionDigits: 2 };

/** The content of the timer ring. */
interface Dial {
  /** Replaces the name of the activity. */
  label?: string;
  value: string;
  caption: string;
  /** From 0 to 1. */
  progress: number;
  isPulsing?: boolean;
}

interface DialContext {
  state: PlayerState;
  nowMs: number;
  formatter: QuantityFormatter;
}

function describeCountdown(
  remainingSec: number,
  totalSec: number,
  { formatter }: DialContext,
): Dial {
  return {
    value: formatter.formatStopwatch(Math.ceil(remainingSec)),
    caption: `of ${formatter.formatStopwatch(totalSec)}`,
    progress: remainingSec / totalSec,
    isPulsing: remainingSec <= FINAL_COUNTDOWN_SEC,
  };
}

function describeStopwatch(elapsedSec: number, caption: string, { formatter }: DialContext): Dial {
  const progress = (elapsedSec % SECONDS_PER_MINUTE) / SECONDS_PER_MINUTE;
  return { value: formatter.formatStopwatch(Math.floor(elapsedSec)), caption, progress };
}

function describeRemainingDistance(targetM: number, { state, formatter }: DialContext): Dial {
  const remainingM = Math.max(targetM - getSetDistance(state), 0);
  const unit = formatter.getDistanceUnit(targetM);
  const isTrackDistance = unit === UNITS.metre;
  const unitName = isTrackDistance ? 'metres' : unit.symbol;
  return {
    value: formatter.formatValue(remainingM, unit, isTrackDistance ? undefined : TWO_DECIMALS),
    caption: `${unitName} left of ${formatter.formatValue(targetM, unit)}`,
    progress: remainingM / targetM,
  };
}

/** Without a step, the ring fills once for each kilometre or mile. */
function describeFreeActivity(context: DialContext): Dial {
  const { state, nowMs, formatter } = context;
  if (!isLocationNeeded(state)) {
    return describeStopwatch(getElapsedSec(state, nowMs), 'elapsed', context);
  }
  const unit = formatter.units.distance;
  const distanceM = getTotalDistance(state);
  return {
    value: formatter.formatValue(distanceM, unit, TWO_DECIMALS),
    caption: unit === UNITS.mile ? 'miles' : 'kilometres',
    progress: toDisplayValue(distanceM, unit) % 1,
  };
}

function describeCountIn(
  { set }: SetEntry,
  remainingSec: number,
  { formatter }: DialContext,
): Dial {
  return {
    label: 'Get ready',
    value: String(Math.max(Math.ceil(remainingSec), 1)),
    caption: set.durationSec
      ? `then hold for ${formatter.formatStopwatch(set.durationSec)}`
      : 'then go',
    progress: 1,
    isPulsing: true,
  };
}

function describeWork({ step, set }: SetEntry, elapsedSec: number, context: DialContext): Dial {
  if (step.kind === 'time' && set.durationSec) {
    return describeCountdown(Math.max(set.durationSec - elapsedSec, 0), set.durationSec, context);
  }
  if (step.kind !== 'distance' || !set.distanceM)
    return describeStopwatch(elapsedSec, 'elapsed', context);
  if (isLocationNeeded(context.state)) return describeRemainingDistance(set.distanceM, context);
  return describeStopwatch(
    elapsedSec,
    `for ${context.formatter.formatDistance(set.distanceM)}`,
    context,
  );
}

export function describeDial(entry: SetEntry | null, context: DialContext): Dial {
  if (!entry) return describeFreeActivity(context);

  const reading = readTimer(context.state, context.nowMs);
  if (!reading?.countdown || reading.phase === 'work') {
    return describeWork(entry, reading?.elapsedSec ?? 0, context);
  }
  const { remainingSec, totalSec } = reading.countdown;
  if (reading.phase === 'countIn') return describeCountIn(entry, remainingSec, context);
  return { ...describeCountdown(remainingSec, totalSec, context), label: 'Rest' };
}
