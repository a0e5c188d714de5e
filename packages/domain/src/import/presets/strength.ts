import { DATE_HEADERS, WEIGHT_HEADERS } from '../mapping/commonHeaders';
import { type Preset, VALUE_PATTERNS } from './preset';

const STRONG: Preset = {
  name: 'Strong',
  kind: 'sets',
  headers: {
    date: DATE_HEADERS,
    title: "Workout Name|Workout-Name|Nom de l'entraînement|锻炼名称",
    duration: 'Duration|Workout Duration|Dauer|Durée',
    exercise: "Exercise Name|Name der Übung|Nom de l'exercice|运动名称",
    setOrder: 'Set Order|Reihenfolge festlegen|Ordre de la série|设置顺序',
    weight: `${WEIGHT_HEADERS}|kg|lb|lbs`,
    weightUnit: 'Weight Unit',
    reps: 'Reps|Wiederh.|次',
    distance: 'Distance|Entfernung|距离|km|mi|miles',
    distanceUnit: 'Distance Unit',
    setDuration: 'Seconds|Sekunden|Secondes|秒',
    setNotes: 'Notes|Notizen|备注',
    workoutNotes: "Workout Notes|Workout-Notizen|Notes d'entraînement|锻炼备注",
    rpe: 'RPE',
  },
  requiredFields: ['date', 'exercise', 'setOrder', 'reps'],
  layout: [
    ['date', VALUE_PATTERNS.date],
    ['title', VALUE_PATTERNS.any],
    ['duration', /^\d+ ?[^\d\s.,:]/],
    ['exercise', VALUE_PATTERNS.text],
    ['setOrder', /^.{1,2}$/],
    ['weight', VALUE_PATTERNS.number],
    ['reps', VALUE_PATTERNS.number],
    ['distance', VALUE_PATTERNS.number],
    ['setDuration', VALUE_PATTERNS.number],
    ['setNotes', VALUE_PATTERNS.any],
    ['workoutNotes', VALUE_PATTERNS.any],
  ],
  units: { setDuration: 's' },
  decimalSeparator: 'point',
  hasEscapedLineBreaks: true,
};

const HEVY: Preset = {
  name: 'Hevy',
  kind: 'sets',
  headers: {
    title: 'title',
    date: 'start_time',
    endTime: 'end_time',
    workoutNotes: 'description',
    exercise: 'exercise_title',
    setNotes: 'exercise_notes',
    setKind: 'set_type',
    weight: 'weight',
    reps: 'reps',
    distance: 'distance',
    setDuration: 'duration_seconds',
    rpe: 'rpe',
  },
  requiredFields: ['date', 'exercise', 'reps'],
  decimalSeparator: 'point',
  hasEscapedLineBreaks: true,
};

const FITNOTES: Preset = {
  name: 'FitNotes',
  kind: 'sets',
  headers: {
    date: 'Date',
    exercise: 'Exercise',
    weight: 'Weight',
    repeatedWeight: 'Weight (lbs)',
    weightUnit: 'Weight Unit',
    reps: 'Reps',
    distance: 'Distance',
    distanceUnit: 'Distance Unit',
    setDuration: 'Time',
    setNotes: 'Comment|Notes',
  },
  requiredFields: ['date', 'exercise', 'weight', 'reps', 'distanceUnit'],
  markerHeaders: 'Category',
  units: { setDuration: 's' },
  decimalSeparator: 'point',
  hasUnquotedText: true,
};

// `multiplier` is not read: the weight of a dumbbell set is that of one dumbbell here too.
const FITBOD: Preset = {
  name: 'Fitbod',
  kind: 'sets',
  headers: {
    date: 'Date',
    exercise: 'Exercise|exercise_name',
    reps: 'Reps',
    weight: 'Weight',
    setDuration: 'Duration(s)|duration_seconds',
    distance: 'Distance',
    isWarmUp: 'isWarmup',
    setNotes: 'Note',
  },
  requiredFields: ['date', 'exercise', 'reps', 'isWarmUp'],
  decimalSeparator: 'point',
  hasUnquotedText: true,
};

const MY_FITNESS_PAL: Preset = {
  name: 'MyFitnessPal',
  kind: 'sets',
  headers: {
    date: 'Date',
    exercise: 'Exercise',
    energy: 'Exercise Calories',
    duration: 'Exercise Minutes',
    setCount: 'Sets',
    reps: 'Reps Per Set',
    weight: 'Kilograms|Pounds',
    workoutNotes: 'Note',
  },
  requiredFields: ['date', 'exercise', 'energy', 'reps'],
  decimalSeparator: 'point',
  dailyActivityPattern: /calorie adjustment/,
};

const MACRO_FACTOR: Preset = {
  name: 'MacroFactor',
  kind: 'sets',
  headers: {
    date: 'Date',
    duration: 'Workout Duration',
    title: 'Workout',
    exercise: 'Exercise',
    setKind: 'Set Type',
    weight: 'Weight',
    reps: 'Reps',
    setDuration: 'Duration',
    distance: 'Distance long',
    repeatedDistance: 'Distance short',
  },
  requiredFields: ['date', 'exercise', 'reps'],
  markerHeaders: 'Exercise Base Weight',
  hasAmbiguousHeaders: true,
  units: { duration: 's', setDuration: 's' },
  decimalSeparator: 'point',
  exerciseSuffixPattern: / ∈ SS\d+$/,
};

export const STRENGTH_PRESETS = [STRONG, HEVY, FITNOTES, FITBOD, MY_FITNESS_PAL, MACRO_FACTOR];
