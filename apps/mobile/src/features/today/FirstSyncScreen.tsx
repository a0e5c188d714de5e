import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useSignOut } from '../../account/useSignOut';
import { useSyncStatus } from '../../account/useSyncStatus';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { LargeTitleHeader } from '../../components/screen/LargeTitleHeader';
import { Screen } from '../../components/screen/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatProgress } from '../../formatting/formatProgress';
import { useFormatter } from '../../formatting/FormatterContext';
import { TodaySkeleton } from './TodaySkeleton';

const PROBLEM_TITLES = {
  offline: 'Needs connection',
  failed: 'The download did not finish',
  unauthorized: 'Sign in again to continue',
};

function PullProgress({ progress }: { progress: number }): ReactNode {
  const formatter = useFormatter();
  return (
    <Column accessible gap="md">
      <Row justify="space-between">
        <Text variant="bodyStrong">Getting your log</Text>
        <Text color="textSecondary">{formatProgress(progress, formatter)}</Text>
      </Row>
      <ProgressBar progress={progress} color="textPrimary" />
    </Column>
  );
}

function RecoveryButtons({ canRetry }: { canRetry: boolean }): ReactNode {
  const { sync } = useAccount();
  const signOut = useSignOut();
  if (!canRetry) return <Button label="Sign in" onPress={signOut} />;
  return (
    <>
      <Button label="Try again" onPress={sync.requestSync} />
      <Button variant="text" label="Sign out" onPress={signOut} />
    </>
  );
}

/** Replaces Today until a new phone has pulled the whole log once. */
export function FirstSyncScreen(): ReactNode {
  const { problem, pullProgress } = useSyncStatus();
  const { today, formatDate } = useFormatter();
  const header = <LargeTitleHeader title="Today" overline={formatDate(today, 'long')} />;

  if (problem !== null && pullProgress === null) {
    return (
      <Screen header={header} footer={<RecoveryButtons canRetry={problem !== 'unauthorized'} />}>
        <EmptyState
          icon={CloudOff}
          title={PROBLEM_TITLES[problem]}
          message="Your log downloads once on this phone. After that, logging works offline."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<PullProgress progress={pullProgress ?? 0} />}
      footerVariant="panel"
    >
      <TodaySkeleton />
    </Screen>
  );
}
