import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../../services/ImportServices';

export async function pickFile(): Promise<PickedFile | null> {
  // Every type is allowed: mail and storage apps give a CSV file many different MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    release: () => file.delete(),
  };
}
