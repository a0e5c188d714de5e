import { attempt } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

import type { ModelMessage, ToolCall } from '../../services/CoachModel';
import type { LogTool, ToolContext, ToolResult } from '../logTools';
import { formatLogRows } from './prompt';

const MAX_ERROR_LENGTH = 600;

export interface CompletedCall {
  call: ToolCall;
  result: ToolResult;
}

export async function runToolCall(
  call: ToolCall,
  tools: LogTool[],
  context: ToolContext,
): Promise<CompletedCall> {
  const [syntaxError, input] = attempt((): unknown => JSON.parse(call.argumentsJson));
  if (syntaxError) {
    // Model servers reject a conversation that repeats arguments which are not JSON.
    const message = 'The arguments must be a JSON object';
    return { call: { ...call, argumentsJson: '{}' }, result: { kind: 'invalidCall', message } };
  }

  const tool = tools.find(({ name }) => name === call.name);
  if (!tool) {
    const message = `The tool must be one of ${tools.map(({ name }) => name).join(', ')}`;
    return { call, result: { kind: 'invalidCall', message } };
  }
  return { call, result: await tool.run(input, context) };
}

function formatResult(result: ToolResult): string {
  switch (result.kind) {
    case 'reply':
      return 'Shown to the user. Do not repeat this call.';
    case 'rows':
      return formatLogRows(result.rows);
    case 'invalidCall':
      return `Invalid call. Correct it and call again: ${truncate(result.message, { length: MAX_ERROR_LENGTH })}`;
  }
}

/** Returns the model's turn followed by one result for each of its calls. */
export function createToolMessages(completedCalls: CompletedCall[]): ModelMessage[] {
  const resultMessages = completedCalls.map(({ call, result }): ModelMessage => ({
    role: 'tool',
    toolCallId: call.id,
    text: formatResult(result),
  }));
  return [
    { role: 'assistant', text: '', toolCalls: completedCalls.map(({ call }) => call) },
    ...resultMessages,
  ];
}
