import type { Account } from '../../account/Account';
import { countChanges } from '../../database/changeLog';
import { getLocalNow } from '../../services/Clock';
import type { CoreServices } from '../../services/CoreServices';
import type { ExportFile, ExportServices } from '../../services/ExportServices';

export type ExportFailure = 'signedOut' | 'sync' | 'download';

export type ExportState =
  | { status: 'idle' }
  | { status: 'syncing' }
  | { status: 'downloading'; receivedBytes: number }
  | { status: 'ready'; file: ExportFile }
  | { status: 'failed'; cause: ExportFailure };

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** Resolves to `null` when the server has every change. */
async function syncAllChanges({ log, sync }: Account): Promise<ExportFailure | null> {
  await sync.requestSync();
  // A pull can trigger an automatic write, which the next attempt sends.
  if (countChanges(log.database, 'pending') > 0) await sync.requestSync();

  const { problem } = sync.status.getState();
  if (problem === 'unauthorized') return 'signedOut';
  return problem !== null || countChanges(log.database, 'pending') > 0 ? 'sync' : null;
}

/** Syncs, because the server writes the zip, and then downloads it. Resolves to the final state. */
export async function fetchExport(
  account: Account,
  { clock, config, downloadExport, reportError }: CoreServices & ExportServices,
  options: ExportOptions,
): Promise<ExportState> {
  try {
    const syncFailure = await syncAllChanges(account);
    if (syncFailure) return { status: 'failed', cause: syncFailure };
    if (options.signal.aborted) return { status: 'idle' };

    options.onProgress(0);
    const file = await downloadExport({
      url: `${config.apiUrl}/api/account/export`,
      headers: { Authorization: `Bearer ${account.session.token}` },
      fileName: `workout-meal-log-${getLocalNow(clock).date}.zip`,
      ...options,
    });
    return { status: 'ready', file };
  } catch (error) {
    if (options.signal.aborted) return { status: 'idle' };
    reportError(error);
    return { status: 'failed', cause: 'download' };
  }
}
