import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportDownload, ExportFile, ExportServices } from '../../services/ExportServices';

const ZIP_FILE_TYPE = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'export');
}

function deleteExport(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function downloadExport(download: ExportDownload): Promise<ExportFile> {
  const { url, headers, fileName, signal, onProgress } = download;
  deleteExport();
  const directory = getExportDirectory();
  directory.create();

  const file = await File.downloadFileAsync(url, new File(directory, fileName), {
    headers,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  // The file outlives the share sheet, because on Android the receiving app reads it later.
  return { name: fileName, sizeBytes: file.size, share: () => shareAsync(file.uri, ZIP_FILE_TYPE) };
}

export function createNativeExportServices(): ExportServices {
  return { downloadExport, deleteExport };
}
