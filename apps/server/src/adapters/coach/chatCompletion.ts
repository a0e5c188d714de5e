import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod';

import { CoachModelError, type ModelMessage, type ModelReply } from '../../services/CoachModel';

// A server without a reasoning parser leaves the model's reasoning in the content.
const REASONING_PATTERN = /^[\s\S]*<\/think>/;

const toolCallSchema = z.object({
  id: z.string().nullish(),
  function: z.object({ name: z.string(), arguments: z.string() }),
});

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    content: z.string().nullish(),
    refusal: z.string().nullish(),
    tool_calls: z.array(toolCallSchema).nullish(),
  }),
});

const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

export function toCompletionMessage(message: ModelMessage): ChatCompletionMessageParam {
  switch (message.role) {
    case 'system':
      return { role: 'system', content: message.text };
    case 'tool':
      return { role: 'tool', tool_call_id: message.toolCallId, content: message.text };
    case 'user': {
      if (!message.jpeg) return { role: 'user', content: message.text };
      // Ollama accepts only a data URI.
      const url = `data:image/jpeg;base64,${message.jpeg.toString('base64')}`;
      return {
        role: 'user',
        content: [
          { type: 'image_url', image_url: { url } },
          { type: 'text', text: message.text },
        ],
      };
    }
    case 'assistant': {
      const toolCalls = message.toolCalls.map(({ id, name, argumentsJson }) => ({
        id,
        type: 'function' as const,
        function: { name, arguments: argumentsJson },
      }));
      return {
        role: 'assistant',
        content: message.text,
        ...(toolCalls.length > 0 && { tool_calls: toolCalls }),
      };
    }
  }
}

/** @throws CoachModelError for a refused, truncated, empty or malformed completion. */
export function parseCompletion(completion: unknown): ModelReply {
  const { data } = completionSchema.safeParse(completion);
  if (!data) throw new CoachModelError('coachUnavailable', 'The response is not a chat completion');

  const [{ finish_reason: finishReason, message }] = data.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new CoachModelError('coachRefused', 'The model refused the request');
  }
  if (finishReason === 'length') {
    throw new CoachModelError('coachUnavailable', 'The reply reached the token limit');
  }

  const text = (message.content ?? '').replace(REASONING_PATTERN, '').trim();
  const toolCalls = (message.tool_calls ?? []).map((toolCall, index) => ({
    id: toolCall.id || `call_${index}`,
    name: toolCall.function.name,
    argumentsJson: toolCall.function.arguments,
  }));
  if (text === '' && toolCalls.length === 0) {
    throw new CoachModelError('coachUnavailable', 'The reply is empty');
  }
  return { text, toolCalls };
}
