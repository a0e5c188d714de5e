import { SECONDS_PER_MINUTE } from '../dates';
import type { ExerciseContext } from '../planner';
import { computePace } from '../routes';
import { computeAsleepMin, selectOneNightPerDate, type SleepNight } from '../sleep';
import { DISPLAY_UNITS, type UnitSystem } from '../units';
import {
  computeAverageBpm,
  computeVolumeKg,
  type HeartRateSample,
  isWorkingSet,
  type Workout,
} from '../workouts';
import type { ComparedSession, WorkoutComparison } from './comparison';
import { describeDuration, describeQuantity, toDisplayPace } from './phrases';

// Two GPS recordings of one route differ by about this share.
const SAME_DISTANCE_TOLERANCE = 0.02;
const SIMILAR_SLEEP_MIN = 15;

export interface SessionRecord {
  workout: Workout;
  heartRates: HeartRateSample[];
  /** Any nights; the preferred one whose wake date is `workout.date` is used. */
  nights: SleepNight[];
}

function summarizeSession(
  { workout, heartRates, nights }: SessionRecord,
  { getExercise }: ExerciseContext,
): ComparedSession {
  const { id, type, title, date, durationSec, distanceM, sets } = workout;
  return {
    id,
    type,
    title,
    date,
    durationSec,
    distanceM,
    paceSecPerKm: computePace(durationSec, distanceM),
    volumeKg: computeVolumeKg(sets, getExercise) || null,
    workingSetCount: sets.filter(isWorkingSet).length,
    averageBpm: computeAverageBpm(heartRates),
    night: selectOneNightPerDate(nights).find((night) => night.date === date) ?? null,
  };
}

function describeSpeedChange(
  earlier: ComparedSession,
  later: ComparedSession,
  units: UnitSystem,
): string | null {
  if (earlier.paceSecPerKm === null || later.paceSecPerKm === null) return null;

  const distanceRatio = (later.distanceM ?? 0) / (earlier.distanceM ?? 1);
  const isSameDistance = Math.abs(distanceRatio - 1) <= SAME_DISTANCE_TOLERANCE;
  const changeSec = isSameDistance
    ? later.durationSec - earlier.durationSec
    : Math.round(toDisplayPace(later.paceSecPerKm - earlier.paceSecPerKm, units));
  if (changeSec === 0) return 'The same pace';

  const change = `${describeDuration(Math.abs(changeSec))} ${changeSec < 0 ? 'faster' : 'slower'}`;
  return isSameDistance ? change : `${change} per ${DISPLAY_UNITS[units].distance.symbol}`;
}

function describeVolumeChange(
  earlier: ComparedSession,
  later: ComparedSession,
  units: UnitSystem,
): string | null {
  if (earlier.volumeKg === null || later.volumeKg === null) return null;

  const changeKg = later.volumeKg - earlier.volumeKg;
  if (Math.abs(changeKg) < 1) return 'The same weight lifted';
  const wholeUnit = { ...DISPLAY_UNITS[units].weight, maxFractionDigits: 0 };
  return `${describeQuantity(Math.abs(changeKg), wholeUnit)} ${changeKg > 0 ? 'more' : 'less'} lifted`;
}

function describeDurationChange(earlier: ComparedSession, later: ComparedSession): string {
  const changeSec = later.durationSec - earlier.durationSec;
  if (changeSec === 0) return 'The same time';
  return `${describeDuration(Math.abs(changeSec))} ${changeSec > 0 ? 'longer' : 'shorter'}`;
}

/** States the difference without claiming that it caused anything. */
function describeSleepChange(earlier: SleepNight | null, later: SleepNight | null): string {
  if (!earlier && !later) return 'No sleep is logged for either night before.';
  if (!earlier || !later) return 'Sleep is logged for only one of the nights before.';

  const changeMin = computeAsleepMin(later) - computeAsleepMin(earlier);
  if (Math.abs(changeMin) < SIMILAR_SLEEP_MIN) return 'You slept about as long before both.';
  const change = describeDuration(Math.abs(changeMin) * SECONDS_PER_MINUTE);
  return `You slept ${change} ${changeMin > 0 ? 'longer' : 'less'} the night before.`;
}

/** Compares two sessions, given in any order, with the night before each. */
export function compareWorkouts(
  first: SessionRecord,
  second: SessionRecord,
  context: ExerciseContext,
): WorkoutComparison {
  const isInOrder = first.workout.startedAt <= second.workout.startedAt;
  const earlier = summarizeSession(isInOrder ? first : second, context);
  const later = summarizeSession(isInOrder ? second : first, context);
  const headline =
    describeSpeedChange(earlier, later, context.units) ??
    describeVolumeChange(earlier, later, context.units) ??
    describeDurationChange(earlier, later);
  return {
    earlier,
    later,
    headline,
    sleepSummary: describeSleepChange(earlier.night, later.night),
  };
}
