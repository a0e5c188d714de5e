import { z } from 'zod';

import { instantSchema } from '../dates';
import { idSchema } from '../fields';

/** The server's origin and this path are the address that the user gives to an assistant. */
export const MCP_PATH = '/mcp';

const linkedAssistantSchema = z.object({
  id: idSchema,
  /** The client chooses its own name, so only `redirectHosts` identify it. */
  name: z.string(),
  redirectHosts: z.array(z.string()),
  linkedAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});

export const linkedAssistantsResponseSchema = z.object({
  assistants: z.array(linkedAssistantSchema),
});

export const connectCodeResponseSchema = z.object({
  /** Two groups of characters with a space between them. */
  code: z.string(),
  /** Relative, because the phone's clock can differ from the server's. */
  lifetimeSec: z.int().positive(),
});

export type LinkedAssistant = z.infer<typeof linkedAssistantSchema>;
export type ConnectCodeResponse = z.infer<typeof connectCodeResponseSchema>;
