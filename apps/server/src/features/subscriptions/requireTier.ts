import type { PaidTier } from '@workout-meal-log/domain/api';
import { includesTier } from '@workout-meal-log/domain/subscriptions';

import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';

/** Rejects with `subscriptionRequired` unless the user has `requiredTier` or a higher one. */
export async function requireTier(
  { entitlements }: Pick<ServerServices, 'entitlements'>,
  userId: string,
  requiredTier: PaidTier,
): Promise<void> {
  const tier = await entitlements.getTier(userId);
  if (!includesTier(tier, requiredTier)) {
    throw new ApiError('subscriptionRequired', `Expected the ${requiredTier} tier, found ${tier}`);
  }
}
