import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { useServices } from '../../../services/ServicesContext';

/** Renders nothing unless notifications are denied. Checks again at each rest. */
export function NotificationBanner(): ReactNode {
  const { restTimerNotifier, openSettings } = useServices();
  const { data: permission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: restTimerNotifier.requestPermission,
    networkMode: 'always',
  });
  if (permission !== 'denied') return null;

  return (
    <Banner
      icon={BellOff}
      title="Notifications are off."
      message="Allow them to hear when a rest ends with your phone locked."
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  );
}
