import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';
import { Hono } from 'hono';

export const MODEL_SERVER_NAMES = ['llama.cpp', 'vLLM', 'Ollama'] as const;

interface RecordedRequest {
  authorization: string | undefined;
  body: unknown;
}

/** Returns `reply` in our imitation of the response format of one server. */
export function buildCompletion(
  serverName: (typeof MODEL_SERVER_NAMES)[number],
  reply: ModelReply,
) {
  const toolCalls = reply.toolCalls.map(({ id, name, argumentsJson }) => ({
    id,
    type: 'function',
    function: { name, arguments: argumentsJson },
  }));
  const hasToolCalls = toolCalls.length > 0;
  const messages = {
    'llama.cpp': {
      content: reply.text,
      reasoning_content: 'The user wants something.',
      ...(hasToolCalls && { tool_calls: toolCalls }),
    },
    vLLM: { content: reply.text || null, refusal: null, reasoning: null, tool_calls: toolCalls },
    Ollama: {
      content: reply.text,
      ...(hasToolCalls && { tool_calls: toolCalls.map((call, index) => ({ ...call, index })) }),
    },
  };
  const message = { role: 'assistant', ...messages[serverName] };
  return {
    object: 'chat.completion',
    choices: [{ index: 0, message, finish_reason: hasToolCalls ? 'tool_calls' : 'stop' }],
  };
}

/** Serves `/v1/chat/completions` on a free loopback port. */
export async function startModelServer(
  createResponse: (body: unknown, signal: AbortSignal) => Response | Promise<Response>,
) {
  const requests: RecordedRequest[] = [];
  const app = new Hono();
  app.post('/v1/chat/completions', async ({ req: request }) => {
    const body: unknown = await request.json();
    requests.push({ authorization: request.header('Authorization'), body });
    return createResponse(body, request.raw.signal);
  });
  const { url, stop } = await startLoopbackServer(app);
  return { baseUrl: `${url}/v1`, requests, stop };
}
