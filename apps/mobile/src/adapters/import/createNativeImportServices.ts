// SCAFFOLD
import type { ImportServices } from '../../services/ImportServices';

export function createNativeImportServices(): ImportServices {
  return {};
}
