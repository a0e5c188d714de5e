// SCAFFOLD
import type { WatchServices } from '../../services/WatchServices';

export function createNativeWatchServices(): WatchServices {
  return {};
}
