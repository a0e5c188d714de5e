import type { Subscription, Tier } from '@workout-meal-log/domain/api';

export interface Entitlements {
  getTier: (userId: string) => Promise<Tier>;
  /** Returns the current subscription with the highest tier. */
  getSubscription: (userId: string) => Promise<Subscription | null>;
}
