import type { ImportServices } from '../../services/ImportServices';
import { pickFile } from './pickFile';

export function createNativeImportServices(): ImportServices {
  return { pickFile };
}
