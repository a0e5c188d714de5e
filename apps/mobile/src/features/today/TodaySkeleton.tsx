import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Weight from 'lucide-react-native/icons/weight';
import type { PropsWithChildren, ReactNode } from 'react';

import { Card, CardHeader, CardPair } from '../../components/Card';
import { MACROS } from '../../components/macros';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { size } from '../../theme/tokens';

function CaloriesSkeleton(): ReactNode {
  const { calories, macro } = size.progressRing;
  return (
    <Card>
      <Column gap="md">
        <CardHeader icon={Flame} tone="calories" title="Calories" />
        <Row gap="xxl">
          <Skeleton height={calories.diameter} ringWidth={calories.strokeWidth} />
          <Column gap="lg" flex={1}>
            {MACROS.map(({ field }) => (
              <Row key={field} gap="md">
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

export function TodaySkeleton(): ReactNode {
  return (
    <>
      <CaloriesSkeleton />
      <CardPair>
        <SummarySkeleton>
          <CardHeader icon={Moon} tone="sleep" title="Sleep" />
        </SummarySkeleton>
        <SummarySkeleton>
          <CardHeader icon={Weight} tone="body" title="Weight trend" />
        </SummarySkeleton>
      </CardPair>
      <SummarySkeleton>
        <CardHeader icon={Dumbbell} tone="training" title="Planned today" />
      </SummarySkeleton>
    </>
  );
}
