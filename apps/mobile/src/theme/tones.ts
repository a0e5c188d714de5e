import type { ColorName } from './colors';

/** The graphic and text colour of each domain. */
export const TONES = {
  neutral: { graphic: 'textSecondary', text: 'textSecondary' },
  training: { graphic: 'training', text: 'trainingText' },
  calories: { graphic: 'calories', text: 'caloriesText' },
  protein: { graphic: 'protein', text: 'proteinText' },
  carbs: { graphic: 'carbs', text: 'carbsText' },
  fat: { graphic: 'fat', text: 'fatText' },
  body: { graphic: 'body', text: 'bodyText' },
  sleep: { graphic: 'sleep', text: 'sleepText' },
  heartRate: { graphic: 'heartRate', text: 'heartRateText' },
  record: { graphic: 'record', text: 'recordText' },
  danger: { graphic: 'danger', text: 'danger' },
} satisfies Record<string, { graphic: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;
