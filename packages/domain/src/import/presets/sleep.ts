import { type Preset, VALUE_PATTERNS } from './preset';

const FITBIT: Preset = {
  name: 'Fitbit',
  kind: 'sleep',
  headers: {
    bedtime: 'Start Time|Startzeit',
    wakeTime: 'End Time|Endzeit',
    asleep: 'Minutes Asleep|Minuten geschlafen',
    awake: 'Minutes Awake|Minuten wach',
    remSleep: 'Minutes REM Sleep|Minuten REM-Schlaf',
    lightSleep: 'Minutes Light Sleep|Minuten leichter Schlaf',
    deepSleep: 'Minutes Deep Sleep|Minuten Tiefschlaf',
  },
  requiredFields: ['bedtime', 'wakeTime', 'asleep'],
};

const WHOOP: Preset = {
  name: 'Whoop',
  kind: 'sleep',
  headers: {
    utcOffset: 'Cycle timezone',
    bedtime: 'Sleep onset',
    wakeTime: 'Wake onset',
    asleep: 'Asleep duration',
    lightSleep: 'Light sleep duration',
    deepSleep: 'Deep (SWS) duration',
    remSleep: 'REM duration',
    awake: 'Awake duration',
  },
  requiredFields: ['bedtime', 'wakeTime', 'asleep'],
  layout: [
    [null, VALUE_PATTERNS.date],
    [null, VALUE_PATTERNS.any],
    ['utcOffset', /^UTC/],
    ['bedtime', VALUE_PATTERNS.date],
    ['wakeTime', VALUE_PATTERNS.date],
    [null, VALUE_PATTERNS.number],
    [null, VALUE_PATTERNS.number],
    ['asleep', VALUE_PATTERNS.number],
    [null, VALUE_PATTERNS.number],
    ['lightSleep', VALUE_PATTERNS.number],
    ['deepSleep', VALUE_PATTERNS.number],
    ['remSleep', VALUE_PATTERNS.number],
    ['awake', VALUE_PATTERNS.number],
  ],
  hasLocalOffsets: true,
};

const OURA: Preset = {
  name: 'Oura',
  kind: 'sleep',
  headers: {
    date: 'date|day',
    bedtime: 'Bedtime Start',
    wakeTime: 'Bedtime End',
    asleep: 'Total Sleep Duration|Total Sleep Time',
    lightSleep: 'Light Sleep Duration|Light Sleep Time',
    deepSleep: 'Deep Sleep Duration|Deep Sleep Time',
    remSleep: 'REM Sleep Duration|REM Sleep Time',
    awake: 'Awake Time',
  },
  requiredFields: ['date', 'asleep'],
  units: { asleep: 's', lightSleep: 's', deepSleep: 's', remSleep: 's', awake: 's' },
  hasLocalOffsets: true,
};

const OURA_ACCOUNT_EXPORT: Preset = {
  ...OURA,
  headers: { ...OURA.headers, isDeleted: 'type' },
  hasAmbiguousHeaders: true,
};

const WITHINGS: Preset = {
  name: 'Withings',
  kind: 'sleep',
  headers: {
    bedtime: 'from|von|de|da|van',
    wakeTime: 'to|bis|à|tot',
    lightSleep: 'light|leicht|léger|ligero|leggero|licht',
    deepSleep: 'deep|tief|profond|profundo|profondo|diep',
    remSleep: 'rem|paradoxal',
    awake: 'awake|wach|éveillé|despierto|sveglio|wakker',
  },
  requiredFields: ['bedtime', 'wakeTime', 'lightSleep', 'deepSleep'],
  decimalSeparator: 'point',
  hasLocalOffsets: true,
};

export const SLEEP_PRESETS = [FITBIT, WHOOP, OURA, OURA_ACCOUNT_EXPORT, WITHINGS];
