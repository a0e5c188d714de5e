import type { AssistantServices } from '@workout-meal-log/mobile/src/services/AssistantServices';

/** Uses the browser's clipboard, so that a developer can paste into a real MCP client. */
export function createFakeAssistantServices(): AssistantServices {
  return { copyText: (text) => navigator.clipboard.writeText(text) };
}
