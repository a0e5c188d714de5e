import type { Tier } from '@workout-meal-log/domain/api';

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  connect: 'Connect',
  coach: 'Coach',
};
