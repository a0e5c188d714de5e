// SCAFFOLD
import type { HealthServices } from '../../services/HealthServices';

export function createNativeHealthServices(): HealthServices {
  return {};
}
