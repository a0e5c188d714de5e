import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useFormatter } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';
import { getHealthStatus } from '../healthSync';
import { describeMissingAccess } from './describeMissingAccess';
import { useHealthAction } from './useHealthAction';
import { useHealthSync } from './useHealthSync';

/** Says what keeps data from syncing, and what the user can do about it. */
export function HealthNotices(): ReactNode {
  const { healthStore } = useServices();
  const { formatCount } = useFormatter();
  const healthSync = useHealthSync();
  const state = useStore(healthSync.state);
  const routeRequest = useHealthAction(healthSync.requestHiddenRoutes);
  const missingAccess = describeMissingAccess(state);
  if (!state.isConnected) return null;

  return (
    <>
      {getHealthStatus(state) === 'failed' && (
        <Banner
          icon={RefreshCw}
          title="Nothing is lost."
          message="The sync tries again in a few minutes."
          action={{ label: 'Retry', onPress: () => void healthSync.requestSync() }}
        />
      )}
      {missingAccess !== null && (
        <Banner icon={Lock} title={missingAccess} message={healthStore.settingsHint} />
      )}
      {state.hiddenRouteCount > 0 && (
        <Banner
          icon={MapPinOff}
          title={`${formatCount(state.hiddenRouteCount, 'route')} hidden.`}
          message="Maps need your permission."
          action={{
            label: 'Allow',
            accessibilityLabel: 'Allow routes',
            onPress: routeRequest.mutate,
          }}
        />
      )}
    </>
  );
}
