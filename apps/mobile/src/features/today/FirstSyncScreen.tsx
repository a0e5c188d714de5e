import { range } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Weight from 'lucide-react-native/icons/weight';
import type { PropsWithChildren, ReactNode } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useSignOut } from '../../account/useSignOut';
import { useSyncStatus } from '../../account/useSyncStatus';
import { Button } from '../../components/Button';
import { Card, CardHeader, CardPair } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { LargeTitleHeader } from '../../components/screen/LargeTitleHeader';
import { Screen } from '../../components/screen/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { size } from '../../theme/tokens';

const MACRO_COUNT = 3;

function CaloriesSkeleton(): ReactNode {
  const { calories, macro } = size.progressRing;
  return (
    <Card>
      <Column gap="md">
        <CardHeader icon={Flame} tone="calories" title="Calories" />
        <Row gap="xxl">
          <Skeleton height={calories.diameter} ringWidth={calories.strokeWidth} />
          <Column gap="lg" flex={1}>
            {range(MACRO_COUNT).map((index) => (
              <Row key={index} gap="md">
                <Skeleton height={macro.diameter} ringWidth={macro.strokeWidth} />
                <Column gap="xs" flex={1}>
                  <Skeleton height={10} width="50%" />
                  <Skeleton height={16} width="80%" />
                </Column>
              </Row>
            ))}
          </Column>
        </Row>
      </Column>
    </Card>
  );
}

function SummarySkeleton({ children: header }: PropsWithChildren): ReactNode {
  return (
    <Card>
      <Column gap="xxl">
        <Column gap="sm">
          {header}
          <Skeleton height={24} width="70%" />
          <Skeleton height={10} width="45%" />
        </Column>
        <Skeleton height={20} />
      </Column>
    </Card>
  );
}

/** Stands in for Today until a new phone has pulled the whole log once. */
export function FirstSyncScreen(): ReactNode {
  const { sync } = useAccount();
  const signOut = useSignOut();
  const { problem, pullProgress } = useSyncStatus();
  const { today, formatDate, formatNumber } = useFormatter();
  const header = <LargeTitleHeader title="Today" overline={formatDate(today, 'long')} />;

  if (problem !== null && pullProgress === null) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button label="Try again" onPress={sync.requestSync} />
            <Button variant="text" label="Sign out" onPress={signOut} />
          </>
        }
      >
        <EmptyState
          icon={CloudOff}
          title="Needs connection"
          message="Your log downloads once on this phone. After that, logging works offline."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <CaloriesSkeleton />
      <CardPair>
        <SummarySkeleton>
          <CardHeader icon={Moon} tone="sleep" title="Sleep" />
        </SummarySkeleton>
        <SummarySkeleton>
          <CardHeader icon={Weight} tone="body" title="Weight trend" />
        </SummarySkeleton>
      </CardPair>
      <Card>
        <Column gap="md">
          <Row justify="space-between">
            <Text variant="bodyStrong">Getting your log</Text>
            <Text color="textSecondary">{formatNumber((pullProgress ?? 0) * 100)}%</Text>
          </Row>
          <ProgressBar progress={pullProgress ?? 0} color="textPrimary" />
        </Column>
      </Card>
    </Screen>
  );
}
