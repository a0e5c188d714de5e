import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/list/ListCard';
import { SectionFootnote, SectionHeader } from '../../components/SectionHeader';
import { TIER_NAMES, useEntitlements } from '../subscriptions';
import { AssistantLockCard } from './AssistantLockCard';
import { AssistantRow } from './AssistantRow';
import { LinkCard } from './LinkCard';
import { ListStatusNotice } from './ListStatusNotice';
import { useLinkedAssistants } from './useLinkedAssistants';

export function AssistantSection(): ReactNode {
  const { tier } = useEntitlements();
  const isLocked = tier === 'free';
  const { assistants, status, reload } = useLinkedAssistants({ canLink: !isLocked });
  const hasAssistants = assistants !== undefined && assistants.length > 0;

  return (
    <>
      <SectionHeader
        title="Your assistant"
        trailing={!isLocked && <Badge label={`${TIER_NAMES[tier]} plan`} />}
      />
      {(!isLocked || hasAssistants) && <ListStatusNotice status={status} onRetry={reload} />}
      {hasAssistants && (
        <ListCard>
          {assistants.map((assistant) => (
            <AssistantRow key={assistant.id} assistant={assistant} isPaused={isLocked} />
          ))}
        </ListCard>
      )}
      {isLocked ? (
        <AssistantLockCard hasAssistants={hasAssistants} />
      ) : (
        <LinkCard assistants={assistants} />
      )}
      <SectionFootnote>
        A linked assistant can read your log and change it. Every change shows in the activity log,
        where you can undo it.
      </SectionFootnote>
    </>
  );
}
