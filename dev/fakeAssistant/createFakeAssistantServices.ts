// SCAFFOLD
import type { AssistantServices } from '@workout-meal-log/mobile/src/services/AssistantServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

export function createFakeAssistantServices(_core: FakeCoreServices): AssistantServices {
  return {};
}
