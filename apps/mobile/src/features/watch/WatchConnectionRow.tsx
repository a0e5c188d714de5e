import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../account/AccountContext';
import { Badge } from '../../components/Badge';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useTimeAgo } from '../../formatting/useTimeAgo';
import { useServices } from '../../services/ServicesContext';
import { getWatchStatusStore, type WatchStatus } from './watchStatusStore';

const PROBLEM_MESSAGES: Record<NonNullable<WatchStatus['problem']>, string> = {
  connection: 'Couldn’t reach your watch. Restart this app, then open it on your watch.',
  invalidMessage: 'Couldn’t read your watch’s workout. Update the app on both devices.',
  save: 'Couldn’t save your watch’s workout. Your watch keeps it and will try again.',
};

function describeAvailability({ availability }: WatchStatus, lastContact: string | null): string {
  if (availability === null) return 'Looking for your watch';
  if (availability === 'notPaired') return 'No watch is paired with this iPhone';
  if (availability === 'notInstalled') return 'Install this app from your iPhone’s Watch app';
  return lastContact === null ? 'Open this app on your watch' : `Last contact ${lastContact}`;
}

/** Renders nothing on a phone that cannot pair an Apple Watch. */
export function WatchConnectionRow(): ReactNode {
  const { watchConnection } = useServices();
  const status = useStore(getWatchStatusStore(useAccount().log.database));
  const lastContact = useTimeAgo(status.lastContactAt);
  if (!watchConnection) return null;

  if (status.problem) {
    return (
      <ListRow title="Apple Watch" leading={<IconBadge icon={Watch} tone="danger" />}>
        <Text role="alert" variant="footnote" color="danger">
          {PROBLEM_MESSAGES[status.problem]}
        </Text>
      </ListRow>
    );
  }
  return (
    <ListRow
      title="Apple Watch"
      subtitle={describeAvailability(status, lastContact)}
      leading={<IconBadge icon={Watch} />}
      trailing={status.availability === 'reachable' && <Badge label="Connected" tone="training" />}
    />
  );
}
