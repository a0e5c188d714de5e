import OpenAI, { APIError } from 'openai';

import { type CoachModel, CoachModelError } from '../../services/CoachModel';
import { parseCompletion, toCompletionMessage } from './chatCompletion';

// Includes the tokens that a model spends on reasoning.
const MAX_REPLY_TOKEN_COUNT = 1024;
const TEMPERATURE = 0.2;
// A model server answers 503 while it loads or its queue is full; a proxy answers 429.
const BUSY_STATUSES = [429, 503];

interface ModelServerConfig {
  /** Such as `http://127.0.0.1:8080/v1`. Without it, the client would call a hosted service. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
}

/** The server's own message is left out, because it may quote the prompt. */
function convertError(error: unknown, signal: AbortSignal): CoachModelError {
  if (signal.aborted) return new CoachModelError('coachTimeout', 'The model did not reply in time');

  const status: unknown = error instanceof APIError ? error.status : undefined;
  if (typeof status !== 'number') {
    return new CoachModelError('coachUnavailable', 'The model server sent no readable response');
  }
  const code = BUSY_STATUSES.includes(status) ? 'coachBusy' : 'coachUnavailable';
  return new CoachModelError(code, `The model server returned status ${status}`);
}

/** The client of a self-hosted, OpenAI-compatible server: llama.cpp, vLLM or Ollama. */
export function createOpenAiCoachModel({
  baseUrl,
  modelName,
  apiKey,
}: ModelServerConfig): CoachModel {
  // Each option is explicit, because the client otherwise reads it from an OPENAI_* variable.
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });

  return {
    async generateReply({ messages, tools, signal }) {
      const request = {
        model: modelName,
        messages: messages.map(toCompletionMessage),
        tools: tools.map((tool) => ({ type: 'function' as const, function: tool })),
        max_tokens: MAX_REPLY_TOKEN_COUNT,
        temperature: TEMPERATURE,
      };
      const completion = await client.chat.completions
        .create(request, { signal })
        .catch((error: unknown) => {
          throw convertError(error, signal);
        });
      return parseCompletion(completion);
    },
  };
}
