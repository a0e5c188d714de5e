import { type ReactNode, useState } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useCancellableJob } from '../../account/useCancellableJob';
import { useWriteErrorToast } from '../../account/useCommit';
import { useShowToast } from '../../components/toast/ToastContext';
import {
  type ChangeReference,
  readBatchReferences,
  type StoredChange,
} from '../../database/changeLog';
import { redoInSlices, undoInSlices } from '../../database/undoInSlices';
import type { UndoPlan } from '../../database/undoPlan';
import { readLinkedChanges } from './changeQueries';
import { UndoSheet } from './UndoSheet';

interface UndoActions {
  undoChange: (change: StoredChange) => Promise<void>;
  undoBatch: (batchId: string) => Promise<void>;
  redoBatch: (batchId: string, onRedone: () => void) => Promise<void>;
  /** Render this in the screen. It shows progress, and explains an undo that is blocked. */
  undoSheet: ReactNode;
}

interface UndoOptions {
  /** Replaces the toast that confirms an undo, for a screen that displays the outcome itself. */
  onUndone?: () => void;
}

export function useUndo({ onUndone }: UndoOptions = {}): UndoActions {
  const { log } = useAccount();
  const showToast = useShowToast();
  const { jobState, runJob, cancelJob } = useCancellableJob(useWriteErrorToast());
  const [blockedPlan, setBlockedPlan] = useState<UndoPlan | null>(null);

  function attemptUndo(changes: ChangeReference[]): Promise<void> {
    return runJob(async (options) => {
      const plan = await undoInSlices(log, changes, options);
      const isBlocked = plan.blockedChanges.length > 0;
      setBlockedPlan(isBlocked ? plan : null);
      if (isBlocked) return;
      if (onUndone) onUndone();
      else showToast({ message: 'Undone' });
    });
  }

  function redoBatch(batchId: string, onRedone: () => void): Promise<void> {
    return runJob(async (options) => {
      if (await redoInSlices(log, readBatchReferences(log.database, batchId), options)) {
        onRedone();
        showToast({ message: 'Redone' });
      } else {
        showToast({ message: 'This was changed again, so it can’t be redone', isError: true });
      }
    });
  }

  return {
    undoChange: (change) => attemptUndo(readLinkedChanges(log.database, change)),
    undoBatch: (batchId) => attemptUndo(readBatchReferences(log.database, batchId)),
    redoBatch,
    undoSheet: (
      <UndoSheet
        jobState={jobState}
        blockedPlan={blockedPlan}
        onCancelJob={cancelJob}
        onUndoRest={() => attemptUndo(blockedPlan?.undoableChanges ?? [])}
        onKeepAll={() => setBlockedPlan(null)}
      />
    ),
  };
}

/** The app cannot run without a profile, so the batch that created it has no Undo. */
export function isUndoOffered({ entity, operation }: StoredChange): boolean {
  return entity !== 'profile' || operation !== 'create';
}
