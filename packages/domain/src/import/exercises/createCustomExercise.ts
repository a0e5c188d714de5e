import { maxBy } from 'es-toolkit';

import {
  type CustomExercise,
  type Equipment,
  EXERCISE_MEASURES,
  type ExerciseMeasure,
  type LoadType,
} from '../../exercises';
import { deriveId } from '../../fields';
import type { SetLog, WorkoutType } from '../../workouts';
import { findWorkoutType } from '../cells/keywords';
import { normalizeLabel } from '../cells/text';
import { createSpellingKey } from './exerciseNames';

/** An exercise name in a file, and the sets under it. */
export interface ExerciseUsage {
  name: string;
  sets: SetLog[];
}

const EQUIPMENT_PATTERNS: [Equipment, RegExp][] = [
  ['cable', /cable|kabel|polia|polea|poulie|\bcabo\b|\bcavo\b/],
  ['machine', /machine|smith|maquina|maschine|macchina/],
  ['dumbbell', /dumbb?ell|\bdb\b|kurzhantel|halter|mancuerna|manubri/],
  ['kettlebell', /kettlebell|\bkb\b/],
  ['barbell', /barbell|\bbb\b|(ez|trap|hex) bar|langhantel|barr[ae]$|bilanciere/],
];
const HOLD_PATTERN = /\bhang\b|\bsit$|isometri|prancha|plancha|planche/;

export function isAssistedExerciseName(label: string): boolean {
  return /\b(ass?ist|unterstutz)/.test(label);
}

function getSetMeasure({ reps, distanceM }: SetLog): ExerciseMeasure {
  if (distanceM !== null) return 'distance';
  return reps === null ? 'time' : 'reps';
}

function inferMeasure(sets: SetLog[]): ExerciseMeasure {
  return maxBy(
    EXERCISE_MEASURES,
    (measure) => sets.filter((set) => getSetMeasure(set) === measure).length,
  );
}

/** The measure is checked first: a bicycle crunch is not a ride. */
function inferCategory(label: string, measure: ExerciseMeasure, hasWeight: boolean): WorkoutType {
  if (measure === 'reps') return 'strength';
  if (HOLD_PATTERN.test(label)) return 'hold';
  return hasWeight ? 'strength' : (findWorkoutType(label) ?? 'other');
}

function inferLoadType(label: string, hasWeight: boolean): LoadType {
  if (isAssistedExerciseName(label)) return 'assisted';
  return hasWeight && !/weighted|bodyweight/.test(label) ? 'external' : 'bodyweight';
}

export function deriveCustomExerciseId(name: string): string {
  return deriveId('import', 'customExercise', createSpellingKey(name));
}

/** Describes an exercise from its name and from how its sets were recorded. */
export function createCustomExercise({ name, sets }: ExerciseUsage): CustomExercise {
  const label = normalizeLabel(name);
  const measure = inferMeasure(sets);
  const hasWeight = sets.some(({ weightKg }) => weightKg !== null);
  const loadType = inferLoadType(label, hasWeight);
  const namedEquipment = EQUIPMENT_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
  return {
    id: deriveCustomExerciseId(name),
    name,
    category: inferCategory(label, measure, hasWeight),
    equipment: namedEquipment ?? (loadType === 'bodyweight' ? 'bodyweight' : 'other'),
    loadType,
    measure,
    primaryMuscles: [],
    animationId: null,
    isArchived: false,
  };
}
