import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { type Change, draftCreate } from '@workout-meal-log/domain/changes';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import {
  createJsonResponse,
  createStubFetch,
} from '@workout-meal-log/test/support/screens/createStubFetch';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { asyncNoop, noop } from 'es-toolkit';

import { commitChanges } from '../../database/commitChanges';
import type { CoreServices } from '../../services/CoreServices';
import type { ExportServices } from '../../services/ExportServices';

/** Accepts every push, and returns the pushed changes in the next pull. */
function createSyncFetch(pushedChanges: Change[]): CoreServices['fetch'] {
  let pulledCount = 0;
  return async (url, { body }) => {
    if (!url.startsWith('/api/changes')) throw new TypeError(`No stub response for ${url}`);
    if (typeof body === 'string') {
      pushedChanges.push(...(JSON.parse(body) as { changes: Change[] }).changes);
      return createJsonResponse({ rejections: [] });
    }
    const cursor = Number(url.split('cursor=')[1]);
    const changes = pushedChanges
      .slice(pulledCount)
      .map((change, index) => ({ sequence: cursor + index + 1, change }));
    pulledCount = pushedChanges.length;
    return createJsonResponse({ changes, lastSequence: cursor + changes.length });
  };
}

async function renderExportSheet(options?: Parameters<typeof renderApp>[0]) {
  const pushedChanges: Change[] = [];
  const file = { name: 'log.zip', sizeBytes: 2_400_000, share: jest.fn(asyncNoop) };
  const downloadExport = jest.fn<ExportServices['downloadExport']>().mockResolvedValue(file);
  const app = await renderApp({
    fetch: createSyncFetch(pushedChanges),
    services: { downloadExport },
    ...options,
  });
  await openRoute('Export');
  return { ...app, file, downloadExport, pushedChanges };
}

test('opens the share sheet with the downloaded file', async () => {
  const { file } = await renderExportSheet();

  await pressButton('Download');

  expect(file.share).toHaveBeenCalledTimes(1);
});

test('shows the name and size of the downloaded file', async () => {
  await renderExportSheet();

  await pressButton('Download');

  expect(await screen.findByRole('status')).toHaveTextContent(/Ready.*log\.zip.*2\.4\sMB/);
});

test('names the file after the local date, not the UTC date', async () => {
  const { downloadExport } = await renderExportSheet({
    now: '2026-06-09T22:30:00.000Z',
    timeZone: 'Europe/Berlin',
  });

  await pressButton('Download');

  expect(downloadExport.mock.lastCall?.[0].fileName).toBe('workout-meal-log-2026-06-10.zip');
});

test('syncs a pending change before the download starts', async () => {
  const { log, file, downloadExport, pushedChanges } = await renderExportSheet();
  // Without `onCommit`, the commit starts no sync of its own.
  commitChanges({ ...log, onCommit: noop }, [draftCreate('foodEntry', buildFoodEntry())]);
  let entitiesOnServer: string[] = [];
  downloadExport.mockImplementation(async () => {
    entitiesOnServer = pushedChanges.map(({ entity }) => entity);
    return file;
  });

  await pressButton('Download');

  expect(entitiesOnServer).toEqual(['foodEntry']);
});

test('downloads nothing when the sync fails', async () => {
  const { downloadExport } = await renderExportSheet({ fetch: createStubFetch({}) });

  await pressButton('Download');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be synced/);
  expect(downloadExport).not.toHaveBeenCalled();
});

test('shows how much has been downloaded', async () => {
  const { downloadExport } = await renderExportSheet();
  downloadExport.mockReturnValue(new Promise(noop));
  await pressButton('Download');

  await act(async () => downloadExport.mock.lastCall?.[0].onProgress(1_200_000));

  expect(screen.getByRole('status')).toHaveTextContent(/Downloading.*1\.2\sMB/);
});

test.each(['Cancel', 'Close'])('aborts the download on %s', async (buttonName) => {
  const { downloadExport } = await renderExportSheet();
  downloadExport.mockReturnValue(new Promise(noop));
  await pressButton('Download');

  await pressButton(buttonName);

  expect(downloadExport.mock.lastCall?.[0].signal.aborted).toBe(true);
});

test('retries a failed download', async () => {
  const { downloadExport, file } = await renderExportSheet();
  downloadExport.mockRejectedValueOnce(new Error('Connection reset'));
  await pressButton('Download');

  await pressButton('Try again');

  expect(file.share).toHaveBeenCalledTimes(1);
});

test('keeps the file when the share sheet fails', async () => {
  const { file } = await renderExportSheet();
  file.share.mockRejectedValueOnce(new Error('No activity'));

  await pressButton('Download');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be shared/);
  expect(screen.getByRole('button', { name: 'Save or share' })).toBeEnabled();
});

test('disables the download while offline', async () => {
  const { device } = await renderExportSheet();

  await setDeviceState(device, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});
