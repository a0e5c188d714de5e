import { DATE_HEADERS, WEIGHT_HEADERS } from '../mapping/commonHeaders';
import type { Preset } from './preset';

const WITHINGS: Preset = {
  name: 'Withings',
  kind: 'body',
  headers: {
    date: DATE_HEADERS,
    weight: WEIGHT_HEADERS,
    fatMass: 'Fat mass|Fettmasse|Gras|Masse grasse|Masa grasa|Massa grassa|Vetmassa',
  },
  requiredFields: ['date', 'weight', 'fatMass'],
  decimalSeparator: 'point',
};

const FITNOTES: Preset = {
  name: 'FitNotes',
  kind: 'body',
  headers: {
    date: 'Date',
    time: 'Time',
    measurementName: 'Measurement',
    measurementValue: 'Value',
    unit: 'Unit',
  },
  requiredFields: ['date', 'measurementName', 'measurementValue', 'unit'],
  decimalSeparator: 'point',
};

const CRONOMETER: Preset = {
  name: 'Cronometer',
  kind: 'body',
  headers: {
    date: 'Day|Date',
    time: 'Time',
    measurementName: 'Metric',
    measurementValue: 'Amount',
    unit: 'Unit',
  },
  requiredFields: ['date', 'measurementName', 'measurementValue', 'unit'],
  decimalSeparator: 'point',
};

const FITBIT: Preset = {
  name: 'Fitbit',
  kind: 'body',
  headers: { date: DATE_HEADERS, weight: WEIGHT_HEADERS, bodyFat: 'Fat|Fett' },
  requiredFields: ['date', 'weight', 'bodyFat'],
  markerHeaders: 'BMI',
};

const LOSE_IT: Preset = {
  name: 'Lose It',
  kind: 'body',
  headers: { date: 'Date', weight: 'Weight', isDeleted: 'Deleted' },
  requiredFields: ['date', 'weight'],
  markerHeaders: 'Last Updated',
  dateOrder: 'monthFirst',
};

const LIBRA: Preset = {
  name: 'Libra',
  kind: 'body',
  headers: { date: '#date', weight: 'weight', bodyFat: 'body fat' },
  requiredFields: ['date', 'weight'],
  markerHeaders: 'weight trend',
};

const GARMIN: Preset = {
  name: 'Garmin Connect',
  kind: 'body',
  headers: { date: 'Date|Time', time: 'Time', weight: 'Weight', bodyFat: 'Body Fat' },
  requiredFields: ['date', 'weight', 'bodyFat'],
  markerHeaders: 'Skeletal Muscle Mass',
  hasDateRows: true,
};

const MY_FITNESS_PAL: Preset = {
  name: 'MyFitnessPal',
  kind: 'body',
  headers: { date: 'Date', weight: 'Weight', waist: 'Waist', bodyFat: 'Body Fat' },
  requiredFields: ['date', 'weight'],
  hasCommonHeaders: true,
};

// MyFitnessPal is last, because the first preset wins a tie and most of these have its columns.
export const BODY_PRESETS = [
  WITHINGS,
  FITNOTES,
  CRONOMETER,
  FITBIT,
  LOSE_IT,
  LIBRA,
  GARMIN,
  MY_FITNESS_PAL,
];
