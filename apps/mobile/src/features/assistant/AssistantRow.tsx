import type { LinkedAssistant } from '@workout-meal-log/domain/assistant';
import Plug from 'lucide-react-native/icons/plug';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/list/ListRow';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import { joinDetails } from '../../formatting/joinDetails';
import { useTimeAgo } from '../../formatting/useTimeAgo';
import { useIsOnline } from '../../services/useIsOnline';
import { useRevokeAssistant } from './useRevokeAssistant';

interface AssistantRowProps {
  assistant: LinkedAssistant;
  /** The subscription has ended, so the server refuses the assistant's calls. */
  isPaused: boolean;
}

export function AssistantRow({ assistant, isPaused }: AssistantRowProps): ReactNode {
  const { name, redirectHosts, lastUsedAt } = assistant;
  const isOnline = useIsOnline();
  const timeAgo = useTimeAgo(lastUsedAt);
  const { revoke, isRevoking } = useRevokeAssistant(assistant);
  const [isConfirming, setIsConfirming] = useState(false);
  const lastUseText = timeAgo === null ? 'Not used yet' : `Used ${timeAgo}`;

  function confirmRevocation(): void {
    setIsConfirming(false);
    revoke();
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon={Plug} />}
        title={name}
        subtitle={joinDetails([redirectHosts.join(', '), isPaused ? 'Paused' : lastUseText])}
        trailing={
          <Button
            size="medium"
            variant="destructive"
            label="Revoke"
            accessibilityLabel={`Revoke ${name}`}
            isBusy={isRevoking}
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          title={`Revoke ${name}?`}
          message="It loses access to your log at once. What it added stays, and you can link it again with a new code."
          confirmLabel="Revoke access"
          cancelLabel="Keep linked"
          onConfirm={confirmRevocation}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
