import { ACTIVITY_PRESETS } from './activities';
import { BODY_PRESETS } from './body';
import { FOOD_PRESETS } from './food';
import type { Preset } from './preset';
import { SLEEP_PRESETS } from './sleep';
import { STRENGTH_PRESETS } from './strength';

export const PRESETS: readonly Preset[] = [
  ...STRENGTH_PRESETS,
  ...ACTIVITY_PRESETS,
  ...FOOD_PRESETS,
  ...BODY_PRESETS,
  ...SLEEP_PRESETS,
];
