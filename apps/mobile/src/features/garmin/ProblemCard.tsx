import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import type { LinkProblem } from './garminText';

export function ProblemCard({ title, message, needsAction }: LinkProblem): ReactNode {
  const badge = needsAction ? (
    <IconBadge icon={CircleAlert} tone="danger" />
  ) : (
    <IconBadge icon={Clock} />
  );
  return (
    <ListCard>
      <ListRow title={title} subtitle={message} leading={badge} />
    </ListCard>
  );
}
