import { DATE_HEADERS } from '../mapping/commonHeaders';
import { type Preset, VALUE_PATTERNS } from './preset';

const DISTANCE_HEADERS =
  'Distance|Distanz|Distancia|Distanza|Distans|Afstand|Dystans|Расстояние|距離|距离';
const ENERGY_HEADERS =
  'Calories|Kalorien|Calorías|Calorie|Calorieën|Kalorier|Kalorie|Калории|カロリー';

const GARMIN: Preset = {
  name: 'Garmin Connect',
  kind: 'workouts',
  headers: {
    activityType:
      "Activity Type|Aktivitetstyp|Aktivitätstyp|Type d'activité|Tipo de actividad|Tipo di attività",
    date: `${DATE_HEADERS}|Start`,
    title: 'Title|Namn|Titel|Titre|Título|Titolo|Activity Name',
    distance: DISTANCE_HEADERS,
    energy: ENERGY_HEADERS,
    duration: 'Time|Total Time|Tid|Zeit|Durée|Temps|Tiempo|Tempo',
  },
  requiredFields: ['activityType', 'date', 'duration'],
  markerHeaders: 'Favorite|Favourite|Favorit|Favori|Favorito|Preferito|Course',
  layout: [
    ['activityType', VALUE_PATTERNS.text],
    ['date', VALUE_PATTERNS.date],
    [null, /^(true|false)$/i],
    ['title', VALUE_PATTERNS.any],
    ['distance', VALUE_PATTERNS.number],
    ['energy', VALUE_PATTERNS.number],
    ['duration', VALUE_PATTERNS.clock],
  ],
  hasMixedDistanceUnits: true,
  hasYardSwims: true,
};

const STRAVA: Preset = {
  name: 'Strava',
  kind: 'workouts',
  headers: {
    date: 'Activity Date',
    title: 'Activity Name',
    activityType: 'Activity Type',
    workoutNotes: 'Activity Description',
    duration: 'Elapsed Time',
    movingDuration:
      'Moving Time|Bewegungszeit|Durée de déplacement|Temps de déplacement|Tempo de movimentação|Tempo em movimento|Tiempo en movimiento|Tempo in movimento|Beweegtijd',
    distance: DISTANCE_HEADERS,
    repeatedDistance: DISTANCE_HEADERS,
    energy: ENERGY_HEADERS,
  },
  requiredFields: ['date', 'activityType', 'duration'],
  layout: [
    [null, /^\d{6,}$/],
    ['date', VALUE_PATTERNS.date],
    ['title', VALUE_PATTERNS.any],
    ['activityType', VALUE_PATTERNS.text],
    ['workoutNotes', VALUE_PATTERNS.any],
    ['duration', VALUE_PATTERNS.number],
    ['distance', VALUE_PATTERNS.number],
  ],
  units: { duration: 's', movingDuration: 's', distance: 'km', repeatedDistance: 'm' },
  isUtc: true,
  hasMixedDistanceUnits: true,
};

const STRAVA_2018: Preset = {
  name: 'Strava',
  kind: 'workouts',
  headers: {
    date: 'date',
    title: 'name',
    activityType: 'type',
    workoutNotes: 'description',
    duration: 'elapsed_time',
    distance: 'distance',
  },
  requiredFields: ['date', 'title', 'activityType', 'workoutNotes', 'duration'],
  markerHeaders: 'commute',
  units: { duration: 's', distance: 'm' },
  decimalSeparator: 'point',
  isUtc: true,
};

const WHOOP: Preset = {
  name: 'Whoop',
  kind: 'workouts',
  headers: {
    date: 'Workout start time',
    endTime: 'Workout end time',
    utcOffset: 'Cycle timezone',
    activityType: 'Activity name',
    energy: 'Energy burned',
    distance: 'Distance',
  },
  requiredFields: ['date', 'utcOffset', 'activityType'],
  layout: [
    [null, VALUE_PATTERNS.date],
    [null, VALUE_PATTERNS.any],
    ['utcOffset', /^UTC/],
    ['date', VALUE_PATTERNS.date],
    ['endTime', VALUE_PATTERNS.date],
    [null, VALUE_PATTERNS.number],
    ['activityType', VALUE_PATTERNS.text],
    [null, VALUE_PATTERNS.number],
    ['energy', VALUE_PATTERNS.number],
  ],
  decimalSeparator: 'point',
  hasLocalOffsets: true,
};

const CRONOMETER: Preset = {
  name: 'Cronometer',
  kind: 'workouts',
  headers: {
    date: 'Date|Day',
    time: 'Time',
    activityType: 'Exercise',
    duration: 'Minutes',
    energy: 'Calories Burned',
  },
  requiredFields: ['date', 'activityType', 'duration', 'energy'],
  hasCommonHeaders: true,
  decimalSeparator: 'point',
  dailyActivityPattern: /^(daily activity|active energy)/,
};

const LOSE_IT: Preset = {
  name: 'Lose It',
  kind: 'workouts',
  headers: {
    date: 'Date',
    activityType: 'Name',
    duration: 'Quantity',
    energy: 'Calories|Kilojoules',
    isDeleted: 'Deleted',
  },
  requiredFields: ['date', 'activityType', 'duration', 'energy'],
  markerHeaders: 'Icon',
  hasAmbiguousHeaders: true,
  units: { duration: 'min' },
  dateOrder: 'monthFirst',
  decimalSeparator: 'point',
  hasFractionalEnergy: true,
  dailyActivityPattern: / (bonus|adjustment)$/,
};

// The first preset wins a tie, and the layout of STRAVA also fits STRAVA_2018.
export const ACTIVITY_PRESETS = [GARMIN, STRAVA_2018, STRAVA, WHOOP, CRONOMETER, LOSE_IT];
