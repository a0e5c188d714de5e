import type { EntitlementsResponse } from '@workout-meal-log/domain/api';

import type { ServerServices } from '../../services/ServerServices';
import { getTrialUsageKey, readUsedCount } from './allowanceUsage';

export async function readEntitlements(
  { database, entitlements }: Pick<ServerServices, 'database' | 'entitlements'>,
  userId: string,
): Promise<EntitlementsResponse> {
  const subscription = await entitlements.getSubscription(userId);
  const trialMessagesUsed = await readUsedCount(database, getTrialUsageKey(userId));
  return { tier: subscription?.tier ?? 'free', trialMessagesUsed, subscription };
}
