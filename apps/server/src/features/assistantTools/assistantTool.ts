import type { ToolAnnotations } from '@modelcontextprotocol/server';
import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import type { z } from 'zod';

import { lockUser } from '../../database/commitChanges';
import type { ServerServices } from '../../services/ServerServices';
import type { UserLog } from '../logTools';
import { commitBatch } from './commitBatch';

interface ToolDescription<Input> {
  name: string;
  title: string;
  description: string;
  inputSchema: z.ZodType<Input>;
}

export interface AssistantTool<Input = unknown> extends ToolDescription<Input> {
  scope: 'log:read' | 'log:write';
  annotations: ToolAnnotations;
  /** `input` is the output of `inputSchema`. Method syntax lets one list hold every `Input`. */
  run(input: Input, log: UserLog, services: ServerServices): Promise<object> | object;
}

interface ReadTool<Input> extends ToolDescription<Input> {
  read: (input: Input, log: UserLog) => Promise<object> | object;
}

export interface Write {
  drafts: ChangeDraft[];
  /** Returned to the assistant, with the `batchId`, once `drafts` are committed. */
  result: object;
}

interface WriteTool<Input> extends ToolDescription<Input> {
  /** Whether it can change or delete what is already in the log. */
  isDestructive: boolean;
  draft: (input: Input, log: UserLog) => Promise<Write> | Write;
}

export function defineReadTool<Input>({ read, ...tool }: ReadTool<Input>): AssistantTool<Input> {
  return {
    ...tool,
    scope: 'log:read',
    annotations: { readOnlyHint: true, destructiveHint: false, openWorldHint: false },
    run: read,
  };
}

/** A call reads and commits under the user's lock, because models send calls in parallel. */
export function defineWriteTool<Input>({
  isDestructive,
  draft,
  ...tool
}: WriteTool<Input>): AssistantTool<Input> {
  return {
    ...tool,
    scope: 'log:write',
    annotations: { readOnlyHint: false, destructiveHint: isDestructive, openWorldHint: false },
    run: (input, log, { database, commitHandlers }) =>
      database.transaction(async (transaction) => {
        await lockUser(transaction, log.userId);
        const lockedLog = { ...log, database: transaction };
        const { drafts, result } = await draft(input, lockedLog);
        const batchId = await commitBatch(lockedLog, commitHandlers, drafts);
        return batchId ? { batchId, ...result } : { note: 'Nothing changed.', ...result };
      }),
  };
}
