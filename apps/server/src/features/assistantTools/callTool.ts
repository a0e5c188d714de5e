import type { CallToolResult } from '@modelcontextprotocol/server';
import { UnfulfillableRequestError } from '@workout-meal-log/domain/planner';
import { includesTier } from '@workout-meal-log/domain/subscriptions';
import { z } from 'zod';

import type { ServerServices } from '../../services/ServerServices';
import { openUserLog, ToolInputError } from '../logTools';
import type { AssistantTool } from './assistantTool';
import { serializeResult } from './pages';

// Pages keep a result far below this. Only one huge day, workout or plan can reach it.
const MAX_RESULT_LENGTH = 48_000;

const SUBSCRIPTION_ENDED_TEXT =
  'The user’s subscription has ended, so assistants cannot read or change the log. Nothing was lost. The user can renew in the Workout Meal Log app, under Profile, and this connection then works again.';
const RESULT_TOO_LARGE_TEXT = `The result exceeds ${MAX_RESULT_LENGTH} characters. Ask for less detail or for other dates.`;
const INTERNAL_ERROR_TEXT =
  'The server failed to handle the call. Before you repeat a write, check list_changes.';

function createErrorResult(text: string): CallToolResult {
  return { content: [{ type: 'text', text }], isError: true };
}

/** Never rejects: the SDK would send the message of any error, such as a failed query. */
export async function callTool(
  services: ServerServices,
  userId: string,
  tool: AssistantTool,
  input: unknown,
): Promise<CallToolResult> {
  try {
    const tier = await services.entitlements.getTier(userId);
    if (!includesTier(tier, 'connect')) return createErrorResult(SUBSCRIPTION_ENDED_TEXT);

    const log = await openUserLog(services, userId);
    const text = serializeResult(await tool.run(input, log, services));
    if (tool.scope === 'log:read' && text.length > MAX_RESULT_LENGTH)
      return createErrorResult(RESULT_TOO_LARGE_TEXT);
    return { content: [{ type: 'text', text }] };
  } catch (error) {
    if (error instanceof ToolInputError || error instanceof UnfulfillableRequestError)
      return createErrorResult(error.message);
    if (error instanceof z.ZodError) return createErrorResult(z.prettifyError(error));

    services.logger.error({ error, tool: tool.name }, 'assistant tool failed');
    return createErrorResult(INTERNAL_ERROR_TEXT);
  }
}
