// SCAFFOLD
import type { ExportServices } from '../../services/ExportServices';

export function createNativeExportServices(): ExportServices {
  return {};
}
