import { clamp } from 'es-toolkit';

import { SECONDS_PER_MINUTE } from '../dates';
import {
  COOL_DOWN_NOTE,
  createEnduranceStep,
  createSets,
  createStep,
  type Step,
  WARM_UP_NOTE,
  type WorkoutTemplate,
} from '../plans';
import { DISPLAY_UNITS, toDisplayValue, toStoredValue, UNITS, type UnitSystem } from '../units';
import {
  ENDURANCE_FOCUSES,
  type EnduranceFocus,
  type Session,
  SESSION_DURATION_RANGE_MIN,
} from './planRequest';
import {
  computeEnduranceBaseline,
  type EnduranceBaseline,
  type TrainingHistory,
} from './trainingHistory';

// In kilometres or miles.
const DISTANCE_INCREMENT = 0.25;
const PHASE_DURATION_MIN = 5;
const MAX_PHASE_SHARE = 0.2;
const INTERVAL_DURATION_MIN = 2;
const MAX_INTERVAL_COUNT = 10;

const SPORTS = {
  run: { exerciseId: 'running', startingDurationMin: 25, assumedPaceSecPerKm: 420 },
  ride: { exerciseId: 'cycling', startingDurationMin: 40, assumedPaceSecPerKm: 180 },
};

/** The factors multiply the user's usual duration and pace. */
interface FocusRule {
  titlePrefix: string;
  effort: Step['effort'];
  durationFactor: number;
  paceFactor: number;
  notes: string;
}

const FOCUS_RULES: Record<EnduranceFocus, FocusRule> = {
  easy: {
    titlePrefix: 'Easy',
    effort: 'easy',
    durationFactor: 1,
    paceFactor: 1.08,
    notes: 'Keep it slow enough to talk, and ease off whenever you need to.',
  },
  tempo: {
    titlePrefix: 'Tempo',
    effort: 'moderate',
    durationFactor: 1,
    paceFactor: 0.97,
    notes: 'Comfortably hard: you can say a few words, but not chat.',
  },
  intervals: {
    titlePrefix: 'Interval',
    effort: 'hard',
    durationFactor: 1,
    paceFactor: 0.9,
    notes: 'Aim to make the last repeat as fast as the first.',
  },
  long: {
    titlePrefix: 'Long',
    effort: 'easy',
    durationFactor: 1.4,
    paceFactor: 1.1,
    notes: 'An even, relaxed effort from start to finish.',
  },
};

export function getDistanceIncrementM(units: UnitSystem): number {
  return toStoredValue(DISTANCE_INCREMENT, DISPLAY_UNITS[units].distance);
}

interface MainPart extends Pick<Step, 'effort' | 'paceSecPerKm'> {
  exerciseId: string;
  durationMin: number;
}

function createIntervalSteps({ exerciseId, durationMin, effort, paceSecPerKm }: MainPart): Step[] {
  const roundMin = 2 * INTERVAL_DURATION_MIN;
  const setCount = clamp(Math.floor(durationMin / roundMin), 1, MAX_INTERVAL_COUNT);
  const interval = { setCount, durationMin: INTERVAL_DURATION_MIN };
  const steps = [
    {
      ...createEnduranceStep(exerciseId, { ...interval, effort, isLinkedToNext: true }),
      paceSecPerKm,
    },
    createEnduranceStep(exerciseId, { ...interval, effort: 'easy', notes: 'Recover' }),
  ];
  const remainingMin = durationMin - setCount * roundMin;
  if (remainingMin < roundMin) return steps;
  return [...steps, createEnduranceStep(exerciseId, { durationMin: remainingMin, effort: 'easy' })];
}

function estimateDistanceM(
  { durationMin, paceSecPerKm }: MainPart,
  units: UnitSystem,
): number | null {
  if (paceSecPerKm === null) return null;
  const distanceM = toStoredValue(
    (durationMin * SECONDS_PER_MINUTE) / paceSecPerKm,
    UNITS.kilometre,
  );
  const incrementM = getDistanceIncrementM(units);
  return Math.max(1, Math.round(distanceM / incrementM)) * incrementM;
}

function createContinuousStep(mainPart: MainPart, distanceM: number | null): Step {
  const { exerciseId, durationMin, effort, paceSecPerKm } = mainPart;
  if (distanceM === null) return createEnduranceStep(exerciseId, { durationMin, effort });
  return createStep({
    kind: 'distance',
    exerciseId,
    sets: createSets(1, { distanceM }),
    effort,
    paceSecPerKm,
  });
}

function computeTotalMin(
  type: keyof typeof SPORTS,
  { distanceM, durationMin }: Session,
  rule: FocusRule,
  baseline: EnduranceBaseline | null,
): number {
  if (distanceM !== null) {
    const paceSecPerKm = baseline?.paceSecPerKm ?? SPORTS[type].assumedPaceSecPerKm;
    const mainSec = toDisplayValue(distanceM, UNITS.kilometre) * paceSecPerKm;
    return Math.round(mainSec / SECONDS_PER_MINUTE) + 2 * PHASE_DURATION_MIN;
  }
  if (durationMin !== null) return durationMin;

  const usualMin = baseline
    ? baseline.durationSec / SECONDS_PER_MINUTE
    : SPORTS[type].startingDurationMin;
  const { min, max } = SESSION_DURATION_RANGE_MIN;
  return clamp(Math.round(usualMin * rule.durationFactor), min, max);
}

/** A run has a distance and a pace when the history gives a pace. Anything else has an effort. */
export function createEnduranceWorkout(
  type: keyof typeof SPORTS,
  session: Session,
  history: TrainingHistory,
): WorkoutTemplate {
  const focus = ENDURANCE_FOCUSES.find((name) => name === session.focus) ?? 'easy';
  const rule = FOCUS_RULES[focus];
  const { exerciseId } = SPORTS[type];
  const baseline = computeEnduranceBaseline(history, type);
  const totalMin = computeTotalMin(type, session, rule, baseline);
  const phaseMin = Math.min(PHASE_DURATION_MIN, Math.round(totalMin * MAX_PHASE_SHARE));

  // The speed of a ride depends too much on wind and terrain to be a target.
  const usualPace = type === 'run' ? baseline?.paceSecPerKm : null;
  const mainPart: MainPart = {
    exerciseId,
    durationMin: totalMin - 2 * phaseMin,
    effort: rule.effort,
    paceSecPerKm: usualPace ? Math.ceil(usualPace * rule.paceFactor) : null,
  };
  const distanceM = session.distanceM ?? estimateDistanceM(mainPart, history.units);
  const mainSteps =
    focus === 'intervals'
      ? createIntervalSteps(mainPart)
      : [createContinuousStep(mainPart, distanceM)];

  const phaseExerciseId = type === 'run' && !baseline ? 'walking' : exerciseId;
  const phase = { durationMin: phaseMin, effort: 'easy' } as const;
  const steps = [
    createEnduranceStep(phaseExerciseId, { ...phase, notes: WARM_UP_NOTE }),
    ...mainSteps,
    createEnduranceStep(phaseExerciseId, { ...phase, notes: COOL_DOWN_NOTE }),
  ];
  return { title: `${rule.titlePrefix} ${type}`, type, notes: rule.notes, steps };
}
