import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren, ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { useIsOnline } from '../../services/useIsOnline';
import { GARMIN_NAME } from './garminText';

export function GarminLayout({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Screen header={<NavigationBar title={GARMIN_NAME} />} footer={footer}>
      {!isOnline && (
        <Banner icon={CloudOff} title="Offline." message="Changes here need a connection." />
      )}
      {children}
    </Screen>
  );
}
