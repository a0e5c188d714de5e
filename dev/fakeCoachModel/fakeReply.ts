import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

export function createTextReply(text: string): ModelReply {
  return { text, toolCalls: [] };
}

export function createToolReply(name: string, input: object): ModelReply {
  return {
    text: '',
    toolCalls: [{ id: `call_${name}`, name, argumentsJson: JSON.stringify(input) }],
  };
}
