import { useMutation, useQuery } from '@tanstack/react-query';
import { PERMISSION_NAMES, setPermission } from '@workout-meal-log/dev/fakeDevice';
import { TIERS } from '@workout-meal-log/domain/api';
import { Button } from '@workout-meal-log/mobile/src/components/Button';
import { ErrorMessage } from '@workout-meal-log/mobile/src/components/ErrorMessage';
import { ListCard } from '@workout-meal-log/mobile/src/components/list/ListCard';
import { ListRow } from '@workout-meal-log/mobile/src/components/list/ListRow';
import { SectionHeader } from '@workout-meal-log/mobile/src/components/SectionHeader';
import { Text } from '@workout-meal-log/mobile/src/components/Text';
import { spacing } from '@workout-meal-log/mobile/src/theme/tokens';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { previewDevice } from '../previewDevice';
import { fetchLatestCode, fetchTier, grantTier, signInToDemoAccount } from './devServerApi';
import { GarminCard } from './GarminCard';
import { HealthStoreCard } from './HealthStoreCard';
import { LockScreenCard } from './LockScreenCard';
import { SelectRow } from './SelectRow';
import { SwitchRow } from './SwitchRow';
import { WatchCard } from './WatchCard';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;

function restartApp(): void {
  window.location.reload();
}

export function ControlPanel(): ReactNode {
  const { isOnline, permissions } = useStore(previewDevice);
  const { data: latestCode } = useQuery({ queryKey: ['code'], queryFn: fetchLatestCode });
  const { data: tier } = useQuery({ queryKey: ['tier'], queryFn: fetchTier });
  const demoSignIn = useMutation({ mutationFn: signInToDemoAccount, onSuccess: restartApp });
  const tierChange = useMutation({ mutationFn: grantTier, onSuccess: restartApp });

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <SectionHeader title="Preview" />
      <Button
        label="Open the demo account"
        isBusy={demoSignIn.isPending}
        onPress={demoSignIn.mutate}
      />
      <ErrorMessage message={(demoSignIn.error ?? tierChange.error)?.message} />
      <ListCard>
        <ListRow
          title="Latest sign-in code"
          subtitle={latestCode?.email ?? 'None sent yet'}
          trailing={
            <Text selectable variant="metricSmall">
              {latestCode?.code}
            </Text>
          }
        />
        <SwitchRow
          label="Offline"
          value={!isOnline}
          onChange={(isOffline) => {
            previewDevice.setState({ isOnline: !isOffline });
          }}
        />
        {tier && (
          <SelectRow label="Tier" options={TIERS} value={tier} onChange={tierChange.mutate} />
        )}
      </ListCard>
      <SectionHeader title="Lock screen" />
      <LockScreenCard />
      <SectionHeader title="Health store" />
      <HealthStoreCard />
      <SectionHeader title="Watch" />
      <WatchCard />
      <SectionHeader title="Garmin" />
      <GarminCard />
      <SectionHeader title="Permissions" />
      <ListCard>
        {PERMISSION_NAMES.map((name) => (
          <SelectRow
            key={name}
            label={upperFirst(name)}
            options={PERMISSION_STATUSES}
            value={permissions[name]}
            onChange={(status) => setPermission(previewDevice, name, status)}
          />
        ))}
      </ListCard>
      <Button variant="secondary" size="medium" label="Restart the app" onPress={restartApp} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 300, maxHeight: '100%' },
  content: { gap: spacing.md, paddingVertical: spacing.lg },
});
