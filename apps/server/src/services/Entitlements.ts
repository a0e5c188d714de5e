import type { Tier } from '@workout-meal-log/domain/api';

export interface Entitlements {
  getTier: (userId: string) => Promise<Tier>;
}
