import type { Actor, ChangeDraft } from '@workout-meal-log/domain/changes';
import { useState } from 'react';

import { type Toast, useShowToast } from '../components/toast/ToastContext';
import { readBatchChanges } from '../database/changeLog';
import { commitChanges, RowDeletedError } from '../database/commitChanges';
import { undoChanges } from '../database/undoChanges';
import { useServices } from '../services/ServicesContext';
import { useAccount } from './AccountContext';

interface CommitOptions {
  /** The toast text. Omit it where the screen itself shows the result, as a switch does. */
  confirmation?: string;
  actor?: Actor;
}

interface Committer {
  /** Returns `false` when the write failed. The caller then stays open and keeps its input. */
  commit: (drafts: ChangeDraft[], options?: CommitOptions) => boolean;
  /** Describes the last failure, for an `ErrorMessage` beside the action. */
  commitError: string | null;
}

export function describeWriteError(error: unknown): string {
  return error instanceof RowDeletedError
    ? 'This entry was deleted on another device. You can restore it from the activity log.'
    : 'This could not be saved. Check that your phone has free storage, then try again.';
}

/** Reports a failed write that has no form, and shows the reason in a toast. */
export function useWriteErrorToast(): (error: unknown) => void {
  const { reportError } = useServices();
  const showToast = useShowToast();
  return (error) => {
    reportError(error);
    showToast({ message: describeWriteError(error), isError: true });
  };
}

/** Runs a write that has no form, and shows the toast that it returns or the reason it failed. */
export function useLogAction(): (write: () => Toast | null) => void {
  const showToast = useShowToast();
  const showWriteError = useWriteErrorToast();
  return (write) => {
    try {
      const toast = write();
      if (toast) showToast(toast);
    } catch (error) {
      showWriteError(error);
    }
  };
}

/** How a screen writes: commits, then confirms with a haptic and a toast that offers Undo. */
export function useCommit(): Committer {
  const { log } = useAccount();
  const { playHaptic, reportError } = useServices();
  const showToast = useShowToast();
  const runLogAction = useLogAction();
  const [commitError, setCommitError] = useState<string | null>(null);

  function undoBatch(batchId: string): void {
    runLogAction(() => {
      const { blockedChanges } = undoChanges(log, readBatchChanges(log.database, batchId));
      if (blockedChanges.length === 0) return { message: 'Undone' };
      return { message: 'This was changed again, so it can’t be undone', isError: true };
    });
  }

  function commitDrafts(drafts: ChangeDraft[], options: CommitOptions = {}): boolean {
    try {
      const [change] = commitChanges(log, drafts, options.actor);
      setCommitError(null);
      if (change && options.confirmation !== undefined) {
        playHaptic('success');
        showToast({ message: options.confirmation, onUndo: () => undoBatch(change.batchId) });
      }
      return true;
    } catch (error) {
      reportError(error);
      playHaptic('error');
      setCommitError(describeWriteError(error));
      return false;
    }
  }

  return { commit: commitDrafts, commitError };
}
