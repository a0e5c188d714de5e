import { usePreventRemove } from '@react-navigation/native';
import type { ExerciseMatches, ImportSummary } from '@workout-meal-log/domain/import';
import { useState } from 'react';

import { useAccount } from '../../account/AccountContext';
import { type JobState, useCancellableJob } from '../../account/useCancellableJob';
import { useServices } from '../../services/ServicesContext';
import { commitImport, type ImportPlan } from './importPlan';

const COMMIT_FAILURE_MESSAGE =
  'The import could not be saved. Check that your phone has free storage, then try again.';

type CommitState =
  | { status: 'idle'; error: string | null }
  | { status: 'running'; summary: ImportSummary; jobState: JobState }
  | { status: 'committed'; summary: ImportSummary; batchId: string };

interface ImportCommit {
  state: CommitState;
  startImport: (plan: ImportPlan, exerciseMatches: ExerciseMatches) => Promise<void>;
  cancelImport: () => void;
}

export function useImportCommit(): ImportCommit {
  const { log } = useAccount();
  const { playHaptic, reportError } = useServices();
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const [batchId, setBatchId] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  const { jobState, runJob, cancelJob } = useCancellableJob((cause) => {
    reportError(cause);
    playHaptic('error');
    setError(COMMIT_FAILURE_MESSAGE);
  });
  // Going back cancels, so that no other screen shows or edits rows that may be rolled back.
  usePreventRemove(jobState !== null, cancelJob);

  function startImport(plan: ImportPlan, exerciseMatches: ExerciseMatches): Promise<void> {
    return runJob(async (options) => {
      setSummary(plan.summary);
      setError(null);
      setBatchId(await commitImport(log, plan, exerciseMatches, options));
      playHaptic('success');
    });
  }

  function getState(): CommitState {
    if (summary && jobState) return { status: 'running', summary, jobState };
    if (summary && batchId) return { status: 'committed', summary, batchId };
    return { status: 'idle', error };
  }

  return { state: getState(), startImport, cancelImport: cancelJob };
}
