// SCAFFOLD
import type { AssistantServices } from '../../services/AssistantServices';

export function createNativeAssistantServices(): AssistantServices {
  return {};
}
