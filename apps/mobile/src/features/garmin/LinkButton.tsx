import type { GarminConsents } from '@workout-meal-log/domain/garmin';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useIsOnline } from '../../services/useIsOnline';
import { useLinkAction } from './useGarminActions';

interface LinkButtonProps {
  label: string;
  consents: GarminConsents;
}

export function LinkButton({ label, consents }: LinkButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const linkAction = useLinkAction();
  return (
    <Button
      label={label}
      isBusy={linkAction.isPending}
      isDisabled={!isOnline}
      onPress={() => linkAction.mutate(consents)}
    />
  );
}
