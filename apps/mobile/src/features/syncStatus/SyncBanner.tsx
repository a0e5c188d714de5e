import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useSignOut } from '../../account/useSignOut';
import { useSyncStatus } from '../../account/useSyncStatus';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../formatting/FormatterContext';

/** Always states how far the log is synced. */
export function SyncStatusBanner(): ReactNode {
  const { sync } = useAccount();
  const signOut = useSignOut();
  const { formatCount, formatTime } = useFormatter();
  const { problem, pendingCount, lastSyncedAt } = useSyncStatus();
  const message =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} saved and waiting to sync.`
      : 'You can keep logging.';

  if (problem === 'offline') return <Banner icon={CloudOff} title="Offline." message={message} />;
  if (problem === 'unauthorized') {
    const action = { label: 'Sign in', onPress: signOut };
    return <Banner icon={CloudOff} title="Signed out." message={message} action={action} />;
  }
  if (problem === 'failed') {
    const action = { label: 'Sync now', onPress: sync.requestSync };
    return <Banner icon={CloudOff} title="Can’t sync." message={message} action={action} />;
  }
  if (pendingCount > 0 || lastSyncedAt === null) {
    return <Banner icon={CloudUpload} title="Syncing." message={message} />;
  }
  return (
    <Banner
      icon={CloudCheck}
      title="Synced."
      message={`Last checked at ${formatTime(lastSyncedAt)}.`}
    />
  );
}

/** Renders nothing while sync needs no attention. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const { problem, pendingCount, rejectedCount } = useSyncStatus();

  // A failed poll with nothing to send is retried without interrupting the user.
  const isFailedPoll = problem === 'failed' && pendingCount === 0;
  if (problem !== null && !isFailedPoll) return <SyncStatusBanner />;
  if (rejectedCount === 0) return null;
  return (
    <Banner
      icon={CircleAlert}
      title="Not synced."
      message={`${formatCount(rejectedCount, 'change')} could not be applied.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('ActivityLog') }}
    />
  );
}
