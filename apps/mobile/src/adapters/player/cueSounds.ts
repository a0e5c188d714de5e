import type { CueSound } from '@workout-meal-log/domain/player';

import end from '../../../assets/sounds/end.wav';
import start from '../../../assets/sounds/start.wav';
import tick from '../../../assets/sounds/tick.wav';

/** scripts/generateSounds.ts writes these files. */
export const CUE_SOUND_SOURCES: Record<CueSound, number | string> = { tick, start, end };
