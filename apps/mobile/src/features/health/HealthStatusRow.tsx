import { compact } from 'es-toolkit';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorMessage } from '../../components/ErrorMessage';
import { Toggle } from '../../components/form/Toggle';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/list/ListRow';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { Row } from '../../components/Stack';
import { formatProgress } from '../../formatting/formatProgress';
import { type Formatter, useFormatter } from '../../formatting/FormatterContext';
import { useTimeAgo } from '../../formatting/useTimeAgo';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { getHealthStatus, type HealthSyncState, isStoreAvailable } from '../healthSync';
import { useHealthAction } from './useHealthAction';
import { useHealthSync } from './useHealthSync';

function describeStatus(
  state: HealthSyncState,
  timeAgo: string | null,
  formatter: Formatter,
): string | undefined {
  const lastSync = timeAgo === null ? undefined : `Synced ${timeAgo}`;
  switch (getHealthStatus(state)) {
    case 'unavailable':
      return 'Not available on this device';
    case 'updateRequired':
      return 'Needs an update';
    case 'disconnected':
      return 'Workouts, sleep, weight';
    case 'denied':
      return 'Access is off';
    case 'importing':
      if (state.progress === null) return 'Reading your history…';
      return `Importing history, ${formatProgress(state.progress, formatter)}`;
    case 'partlyGranted':
      return compact([lastSync, 'Some access is off']).join('\n');
    case 'failed':
    case 'connected':
      return lastSync;
  }
}

/** The store's name, state and switch. `accessory` is placed before the switch. */
export function HealthStatusRow({ accessory }: { accessory?: ReactNode }): ReactNode {
  const { healthStore } = useServices();
  const formatter = useFormatter();
  const healthSync = useHealthSync();
  const state = useStore(healthSync.state);
  const status = getHealthStatus(state);
  const timeAgo = useTimeAgo(state.lastSyncedAt);
  const connection = useHealthAction(healthSync.connect);

  return (
    <ListRow
      leading={<IconBadge icon={HeartPulse} />}
      title={healthStore.name}
      subtitle={describeStatus(state, timeAgo, formatter)}
      trailing={
        <Row gap="xs">
          {accessory}
          {isStoreAvailable(status) && (
            <Toggle
              accessibilityLabel={healthStore.name}
              isOn={state.isConnected || connection.isPending}
              onChange={(isOn) => (isOn ? connection.mutate() : healthSync.disconnect())}
            />
          )}
        </Row>
      }
    >
      {status === 'importing' && (
        <View style={styles.progress}>
          <ProgressBar progress={state.progress ?? 0} color="textPrimary" height={4} />
        </View>
      )}
      {status === 'failed' && <ErrorMessage message="Couldn’t sync" />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.sm } });
