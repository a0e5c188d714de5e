import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useSignOut } from '../../account/useSignOut';
import { useSyncStatus } from '../../account/useSyncStatus';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../formatting/FormatterContext';

/** Renders nothing while sync needs no attention. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const { sync } = useAccount();
  const signOut = useSignOut();
  const { formatCount } = useFormatter();
  const { problem, pendingCount, rejectedCount } = useSyncStatus();
  const queueMessage =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} saved and waiting to sync.`
      : 'You can keep logging.';

  if (problem === 'unauthorized') {
    const action = { label: 'Sign in', onPress: signOut };
    return <Banner icon={CloudOff} title="Signed out." message={queueMessage} action={action} />;
  }
  if (rejectedCount > 0) {
    const action = { label: 'Review', onPress: () => navigation.navigate('ActivityLog') };
    const message = `${formatCount(rejectedCount, 'change')} could not be applied.`;
    return <Banner icon={CircleAlert} title="Not synced." message={message} action={action} />;
  }
  if (problem === 'offline') {
    return <Banner icon={CloudOff} title="Offline." message={queueMessage} />;
  }
  if (problem === 'failed' && pendingCount > 0) {
    const action = { label: 'Retry', onPress: sync.requestSync };
    return <Banner icon={CloudOff} title="Can’t sync." message={queueMessage} action={action} />;
  }
  return null;
}
