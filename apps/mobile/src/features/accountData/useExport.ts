import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../../account/AccountContext';
import type { ExportFile } from '../../services/ExportServices';
import { useServices } from '../../services/ServicesContext';
import { type ExportFailure, type ExportState, fetchExport } from './fetchExport';

const FAILURE_MESSAGES: Record<ExportFailure, string> = {
  signedOut: 'You are signed out. Sign in again to download your data.',
  sync: 'Your latest changes could not be synced, so the file would be incomplete. Try again.',
  download: 'The download failed. Check your connection and free storage, or try again later.',
};

export interface ExportControls {
  state: ExportState;
  errorMessage: string | null;
  startExport: () => void;
  cancelExport: () => void;
  shareFile: (file: ExportFile) => void;
}

/** Opens the share sheet as soon as the file is ready. Unmounting cancels the download. */
export function useExport(): ExportControls {
  const account = useAccount();
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const [shareErrorMessage, setShareErrorMessage] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function shareFile(file: ExportFile): void {
    setShareErrorMessage(null);
    file.share().catch((error: unknown) => {
      services.reportError(error);
      setShareErrorMessage('The file could not be shared. Try again.');
    });
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  async function runExport(): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    setState({ status: 'syncing' });
    const finalState = await fetchExport(account, services, {
      signal,
      onProgress(receivedBytes) {
        if (!signal.aborted) setState({ status: 'downloading', receivedBytes });
      },
    });
    if (signal.aborted) return;
    setState(finalState);
    if (finalState.status === 'ready') shareFile(finalState.file);
  }

  return {
    state,
    errorMessage: state.status === 'failed' ? FAILURE_MESSAGES[state.cause] : shareErrorMessage,
    startExport: () => void runExport(),
    cancelExport,
    shareFile,
  };
}
