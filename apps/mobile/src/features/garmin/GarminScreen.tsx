import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { GarminLayout } from './GarminLayout';
import { LinkDetails } from './LinkDetails';
import { LinkForm } from './LinkForm';
import { useGarminStatus } from './useGarminStatus';

export function GarminScreen(): ReactNode {
  const { isConfigured, link } = useGarminStatus();
  // An existing link stays visible on an unconfigured server, so that its consents can be withdrawn.
  if (link) return <LinkDetails link={link} />;
  if (isConfigured) return <LinkForm />;

  return (
    <GarminLayout>
      <EmptyState
        icon={Unplug}
        title="Not set up on this server"
        message="Your Garmin workouts can still reach your log through your phone’s health data, or an import."
      />
    </GarminLayout>
  );
}
