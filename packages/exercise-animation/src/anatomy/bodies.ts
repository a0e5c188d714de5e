import type { Profile } from '@workout-meal-log/domain/profile';

import type { Body } from './Body';
import { FEMALE_HAIR, FEMALE_OUTFIT } from './female/appearance';
import { FEMALE_PROFILES } from './female/profiles';
import { MALE_HAIR, MALE_OUTFIT } from './male/appearance';
import { MALE_PROFILES } from './male/profiles';

export type Figure = Profile['figure'];

export const BODIES: Record<Figure, Body> = {
  male: {
    shoulderOffset: 18.5,
    hipOffset: 8.6,
    noseOffset: 9.8,
    earOffset: 7.5,
    extremityScale: 1,
    definitionLineWidth: 0.55,
    profiles: MALE_PROFILES,
    outfit: MALE_OUTFIT,
    hair: MALE_HAIR,
  },
  female: {
    shoulderOffset: 15.6,
    hipOffset: 9,
    noseOffset: 9.2,
    earOffset: 7.2,
    extremityScale: 0.88,
    definitionLineWidth: 0.28,
    profiles: FEMALE_PROFILES,
    outfit: FEMALE_OUTFIT,
    hair: FEMALE_HAIR,
  },
};
