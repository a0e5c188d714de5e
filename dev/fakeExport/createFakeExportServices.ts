import type { ExportServices } from '@workout-meal-log/mobile/src/services/ExportServices';
import { invariant } from 'es-toolkit';

import type { FakeCoreServices } from '../createFakeCoreServices';

/** Downloads the real zip into memory. The host's `shareFile` stands in for the share sheet. */
export function createFakeExportServices({ fetch, shareFile }: FakeCoreServices): ExportServices {
  let content: ArrayBuffer | null = null;

  return {
    async downloadExport({ url, headers, fileName, signal }) {
      const response = await fetch(url, { headers, signal });
      invariant(response.ok, `GET ${url} returned status ${response.status}`);
      content = await response.arrayBuffer();
      return {
        name: fileName,
        sizeBytes: content.byteLength,
        async share() {
          invariant(content, `${fileName} was deleted`);
          shareFile(fileName, content);
        },
      };
    },

    deleteExport() {
      content = null;
    },
  };
}
