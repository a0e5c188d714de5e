import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import { useIsOnline } from '../../services/useIsOnline';
import { GARMIN_NAME } from './garminText';
import { useUnlinkAction } from './useGarminActions';

export function UnlinkButton(): ReactNode {
  const isOnline = useIsOnline();
  const unlinkAction = useUnlinkAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmUnlink(): void {
    setIsConfirming(false);
    unlinkAction.mutate();
  }

  return (
    <>
      <Button
        variant="destructive"
        label={`Unlink ${GARMIN_NAME}`}
        isBusy={unlinkAction.isPending}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={`Unlink ${GARMIN_NAME}?`}
          message="New activities stop arriving, and the sessions we sent leave your Garmin calendar. Workouts already in your log stay."
          confirmLabel="Unlink"
          cancelLabel="Stay linked"
          onConfirm={confirmUnlink}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
