import type { StoreName } from '@workout-meal-log/domain/api';

import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import type { StoreVerifier } from '../../services/StoreServices';

/** Rejects with `storeUnavailable` when `store` is not configured or `call` fails unexpectedly. */
export async function callStore<Result>(
  { storeVerifiers, logger }: ServerServices,
  store: StoreName,
  call: (verifier: StoreVerifier) => Promise<Result>,
): Promise<Result> {
  const verifier = storeVerifiers[store];
  if (!verifier) throw new ApiError('storeUnavailable', `The store ${store} is not configured`);
  try {
    return await call(verifier);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.error({ error, store }, 'store request failed');
    throw new ApiError('storeUnavailable', `The request to the store ${store} failed`);
  }
}
