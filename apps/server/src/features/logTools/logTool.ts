import { type CoachCard, coachCardSchema } from '@workout-meal-log/domain/coach';
import { UnfulfillableRequestError } from '@workout-meal-log/domain/planner';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { z } from 'zod';

import type { UserLog } from './userLog';

export interface ToolContext extends UserLog {
  /** Whether the request that is being answered came with a photo. */
  hasPhoto: boolean;
  /** The plan of the latest card, while it is not accepted. `updatePlan` can revise it. */
  proposedPlans: PlannedWorkout[];
}

/** No tool writes to the log. The caller decides whether to commit the rows of a card. */
export type ToolResult =
  /** For the user. Without a card, `text` says why the request cannot be fulfilled. */
  | { kind: 'reply'; text: string; card: CoachCard | null }
  /** For the model, with the rows nearest to today first. */
  | { kind: 'rows'; rows: object[] }
  /** For the model: what it must correct in the call. */
  | { kind: 'invalidCall'; message: string };

export interface LogTool {
  name: string;
  description: string;
  inputSchema: z.ZodType;
  run: (input: unknown, context: ToolContext) => Promise<ToolResult>;
}

/** Arguments that match the schema but cannot be used. The message is for the model. */
export class ToolInputError extends Error {}

interface ToolDefinition<Input> extends Omit<LogTool, 'run'> {
  inputSchema: z.ZodType<Input>;
  run: (input: Input, context: ToolContext) => ToolResult | Promise<ToolResult>;
}

/** Validates `card`, so that every proposed row can be committed. */
export function createReply(text: string, card: CoachCard | null = null): ToolResult {
  return { kind: 'reply', text, card: card && coachCardSchema.parse(card) };
}

/** Adds input validation to `definition.run`, and turns its expected errors into results. */
export function defineTool<Input>(definition: ToolDefinition<Input>): LogTool {
  return {
    ...definition,
    async run(input, context) {
      try {
        return await definition.run(definition.inputSchema.parse(input), context);
      } catch (error) {
        if (error instanceof UnfulfillableRequestError) return createReply(error.message);
        if (error instanceof ToolInputError) return { kind: 'invalidCall', message: error.message };
        if (error instanceof z.ZodError)
          return { kind: 'invalidCall', message: z.prettifyError(error) };
        throw error;
      }
    },
  };
}
