import { listLinkedChanges } from '@workout-meal-log/domain/changes';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useLogAction } from '../../account/useCommit';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/sheet/ModalSheet';
import { SheetMessage } from '../../components/sheet/Sheet';
import { readBatchChanges, type StoredChange } from '../../database/changeLog';
import { undoChanges, type UndoPlan } from '../../database/undoChanges';
import { describeChange } from './descriptions/describeChange';
import { useDescriptionContext } from './useDescriptionContext';

const MAX_NAMED_ENTRY_COUNT = 3;

interface BlockedUndoSheetProps {
  plan: UndoPlan;
  onUndoRest: () => void;
  onClose: () => void;
}

function BlockedUndoSheet({ plan, onUndoRest, onClose }: BlockedUndoSheetProps): ReactNode {
  const context = useDescriptionContext();
  const { blockedChanges, undoableChanges } = plan;
  const names = blockedChanges
    .slice(0, MAX_NAMED_ENTRY_COUNT)
    .map((change) => describeChange(change, context).name);
  const unnamedCount = blockedChanges.length - names.length;
  const nameList =
    unnamedCount > 0
      ? `${names.join(', ')} and ${context.formatNumber(unnamedCount)} more`
      : names.join(', ');

  return (
    <ModalSheet
      title="Changed again since"
      onClose={onClose}
      footer={
        <>
          {undoableChanges.length > 0 && <Button label="Undo the rest" onPress={onUndoRest} />}
          <Button variant="secondary" label="Keep everything" onPress={onClose} />
        </>
      }
    >
      <SheetMessage>
        This can’t be undone for {nameList}, because a later change would be lost. Undo that change
        first.
      </SheetMessage>
    </ModalSheet>
  );
}

interface UndoActions {
  undoChange: (change: StoredChange) => void;
  undoBatch: (batchId: string) => void;
  /** Render this in the screen. It explains an undo that a later change blocks. */
  blockedUndoPrompt: ReactNode;
}

export function useUndo(): UndoActions {
  const { log } = useAccount();
  const runLogAction = useLogAction();
  const [blockedPlan, setBlockedPlan] = useState<UndoPlan | null>(null);

  function attemptUndo(changes: StoredChange[]): void {
    runLogAction(() => {
      const plan = undoChanges(log, changes);
      const isBlocked = plan.blockedChanges.length > 0;
      setBlockedPlan(isBlocked ? plan : null);
      return isBlocked ? null : { message: 'Undone' };
    });
  }

  return {
    undoChange: (change) =>
      attemptUndo(listLinkedChanges(change, readBatchChanges(log.database, change.batchId))),
    undoBatch: (batchId) => attemptUndo(readBatchChanges(log.database, batchId)),
    blockedUndoPrompt: blockedPlan && (
      <BlockedUndoSheet
        plan={blockedPlan}
        onUndoRest={() => attemptUndo(blockedPlan.undoableChanges)}
        onClose={() => setBlockedPlan(null)}
      />
    ),
  };
}

/** The app cannot run without a profile, so the batch that created it has no Undo. */
export function isUndoOffered({ entity, operation }: StoredChange): boolean {
  return entity !== 'profile' || operation !== 'create';
}
