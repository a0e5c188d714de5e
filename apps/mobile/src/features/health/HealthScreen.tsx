import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { SectionFootnote } from '../../components/SectionHeader';
import { useShowToast } from '../../components/toast/ToastContext';
import { useServices } from '../../services/ServicesContext';
import type { HealthStatus } from '../healthSync';
import { AccessSections } from './AccessSections';
import { describeMissingAccess } from './describeMissingAccess';
import { HealthNotices } from './HealthNotices';
import { HealthStatusRow } from './HealthStatusRow';
import { useHealthAction } from './useHealthAction';
import { useHealthStatus, useHealthSync } from './useHealthSync';

function ConnectionActions(): ReactNode {
  const { healthStore } = useServices();
  const { importHistory } = useHealthSync();
  const showToast = useShowToast();
  const settings = useHealthAction(healthStore.openSettings);

  function importHistoryAgain(): void {
    importHistory();
    showToast({ message: 'Reading your history again' });
  }

  return (
    <ListCard>
      <ListRow
        title="Change access"
        subtitle={healthStore.settingsHint}
        onPress={settings.mutate}
      />
      <ListRow
        title="Read history again"
        subtitle="Adds what is missing, unless you deleted or undid it."
        hasChevron={false}
        onPress={importHistoryAgain}
      />
    </ListCard>
  );
}

function HealthContent({ status }: { status: HealthStatus }): ReactNode {
  const { name } = useServices().healthStore;
  if (status === 'unavailable') {
    return (
      <EmptyState
        icon={HeartOff}
        title="Not available on this device"
        message={`This device doesn’t support ${name}. You can still log workouts, sleep and weight yourself, or import them.`}
      />
    );
  }
  if (status === 'updateRequired') {
    return (
      <EmptyState
        icon={CircleArrowUp}
        title={`${name} needs an update`}
        message="Install its latest version, then come back to connect. Everything else works without it."
      />
    );
  }
  return (
    <>
      <ListCard>
        <HealthStatusRow />
      </ListCard>
      <HealthNotices />
      <AccessSections />
      <SectionFootnote>
        Entries are saved from the moment you connect, and your edits and deletions follow. Turning
        this off keeps everything that has synced.
      </SectionFootnote>
      {status !== 'disconnected' && status !== 'denied' && <ConnectionActions />}
    </>
  );
}

export function HealthScreen(): ReactNode {
  const { healthStore } = useServices();
  const status = useHealthStatus();
  const settings = useHealthAction(healthStore.openSettings);
  const missingAccess = useStore(useHealthSync().state, describeMissingAccess);
  const needsSettings = status === 'updateRequired' || missingAccess !== null;
  const settingsLabel = `${status === 'updateRequired' ? 'Update' : 'Open'} ${healthStore.name}`;
  return (
    <Screen
      header={<NavigationBar title={healthStore.name} />}
      footer={needsSettings && <Button label={settingsLabel} onPress={settings.mutate} />}
    >
      <HealthContent status={status} />
    </Screen>
  );
}
