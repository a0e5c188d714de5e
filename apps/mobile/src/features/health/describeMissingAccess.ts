import { HEALTH_FEEDS } from '../../services/HealthServices';
import { getHealthStatus, type HealthSyncState } from '../healthSync';

/** Returns `null` unless some access is off, or may be off where the store hides its grants. */
export function describeMissingAccess(state: HealthSyncState): string | null {
  const status = getHealthStatus(state);
  if (status === 'denied') return 'Nothing syncs until you allow it.';
  if (status === 'partlyGranted') return 'Want to sync the rest?';
  const hasEmptyFeed = HEALTH_FEEDS.some((feed) => !state.readableFeeds.includes(feed));
  return status === 'connected' && hasEmptyFeed ? 'Missing data? Access may be off.' : null;
}
