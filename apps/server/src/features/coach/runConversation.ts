import type { CoachCard } from '@workout-meal-log/domain/coach';
import { MAX_TEXT_LENGTH, textSchema } from '@workout-meal-log/domain/fields';
import { uniq, uniqBy } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

import { ApiError } from '../../http/errors';
import { type CoachModel, CoachModelError, type ModelMessage } from '../../services/CoachModel';
import type { ServerServices } from '../../services/ServerServices';
import type { LogTool, ToolContext } from '../logTools';
import { type CompletedCall, createToolMessages, runToolCall } from './toolCalls';
import { getToolDefinition } from './toolDefinitions';

// Enough for two reads of the log, one repair and the reply.
const MAX_MODEL_CALL_COUNT = 4;
const MAX_REPAIR_COUNT = 1;
const MAX_TOOL_CALL_COUNT = 8;

interface Conversation {
  prompt: ModelMessage[];
  tools: LogTool[];
  context: ToolContext;
}

export interface CoachReply {
  text: string;
  cards: CoachCard[];
}

interface ConversationResult extends CoachReply {
  /** Whether a tool wrote any of `text`. */
  hasToolReply: boolean;
}

function createResult(completedCalls: CompletedCall[], modelText = ''): ConversationResult {
  // A model that repairs one call often repeats the valid ones with it.
  const distinctCalls = uniqBy(completedCalls, ({ call }) => call.name + call.argumentsJson);
  const replies = distinctCalls
    .map(({ result }) => result)
    .filter((result) => result.kind === 'reply');
  const fullText = uniq([...replies.map(({ text }) => text), modelText])
    .join(' ')
    .trim();
  const { data: text } = textSchema.safeParse(truncate(fullText, { length: MAX_TEXT_LENGTH }));
  if (!text) throw new CoachModelError('coachUnavailable', 'The reply is not storable text');
  return {
    text,
    cards: replies.flatMap(({ card }) => card ?? []),
    hasToolReply: replies.length > 0,
  };
}

async function exchangeMessages(
  model: CoachModel,
  { prompt, tools, context }: Conversation,
  signal: AbortSignal,
): Promise<ConversationResult> {
  const toolDefinitions = tools.map((tool) => getToolDefinition(tool));
  const allCalls: CompletedCall[] = [];
  let messages = prompt;
  let repairCount = 0;

  for (let modelCallCount = 0; modelCallCount < MAX_MODEL_CALL_COUNT; modelCallCount++) {
    const { text, toolCalls } = await model.generateReply({
      messages,
      tools: toolDefinitions,
      signal,
    });
    if (toolCalls.length === 0) return createResult(allCalls, text);
    if (toolCalls.length > MAX_TOOL_CALL_COUNT) {
      throw new CoachModelError(
        'coachUnavailable',
        `The reply has over ${MAX_TOOL_CALL_COUNT} tool calls`,
      );
    }

    const calls = await Promise.all(toolCalls.map((call) => runToolCall(call, tools, context)));
    allCalls.push(...calls);
    // The tools word their own replies, so no number passes through the model on its way back.
    if (calls.every(({ result }) => result.kind === 'reply')) return createResult(allCalls);

    if (calls.some(({ result }) => result.kind === 'invalidCall')) repairCount += 1;
    if (repairCount > MAX_REPAIR_COUNT) {
      throw new CoachModelError('coachUnavailable', 'A tool call is invalid after one repair');
    }
    messages = [...messages, ...createToolMessages(calls)];
  }
  throw new CoachModelError(
    'coachUnavailable',
    `No reply after ${MAX_MODEL_CALL_COUNT} model calls`,
  );
}

/** Calls the model and its tools until there is a reply for the user. It writes nothing. */
export async function runConversation(
  { coachModel, coachTimeoutMs, logger }: ServerServices,
  conversation: Conversation,
): Promise<ConversationResult> {
  try {
    return await exchangeMessages(coachModel, conversation, AbortSignal.timeout(coachTimeoutMs));
  } catch (error) {
    if (!(error instanceof CoachModelError)) throw error;
    logger.warn({ code: error.code, reason: error.message }, 'coach model failed');
    throw new ApiError(error.code, error.message);
  }
}
