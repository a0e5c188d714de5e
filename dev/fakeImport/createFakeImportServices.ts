import type {
  ImportServices,
  PickedFile,
} from '@workout-meal-log/mobile/src/services/ImportServices';
import { noop } from 'es-toolkit';

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickFile(): Promise<PickedFile | null> {
  const file = await openFileDialog();
  if (!file) return null;
  return { name: file.name, sizeBytes: file.size, readText: () => file.text(), release: noop };
}

/** The browser's file dialog stands in for the system picker, so real exports can be tried. */
export function createFakeImportServices(): ImportServices {
  return { pickFile };
}
