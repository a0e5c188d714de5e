import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FailureCard } from '../../components/FailureCard';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { size } from '../../theme/tokens';
import type { ListStatus } from './useLinkedAssistants';

interface ListStatusNoticeProps {
  status: ListStatus;
  onRetry: () => void;
}

export function ListStatusNotice({ status, onRetry }: ListStatusNoticeProps): ReactNode {
  switch (status) {
    case 'loading':
      return <RowSkeleton />;
    case 'offline':
      return (
        <Banner
          icon={CloudOff}
          title="Offline."
          message="Linking and revoking need a connection."
        />
      );
    case 'failed':
      return (
        <FailureCard
          title="Can’t load your assistants"
          message="Your links haven’t changed."
          onRetry={onRetry}
        />
      );
    case 'loaded':
      return null;
  }
}

function RowSkeleton(): ReactNode {
  return (
    <Card>
      <Row accessible role="progressbar" aria-label="Loading your assistants" gap="md">
        <Skeleton height={size.iconBadge} ringWidth={size.iconBadge / 2} />
        <Column flex={1} gap="sm">
          <Skeleton height={14} width="35%" />
          <Skeleton height={12} width="60%" />
        </Column>
      </Row>
    </Card>
  );
}
