import { setStringAsync } from 'expo-clipboard';

import type { AssistantServices } from '../../services/AssistantServices';

export function createNativeAssistantServices(): AssistantServices {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
