export interface ToolCall {
  id: string;
  name: string;
  /** As the model wrote them: not yet parsed or validated. */
  argumentsJson: string;
}

export interface ModelReply {
  text: string;
  toolCalls: ToolCall[];
}

export type ModelMessage =
  | { role: 'system'; text: string }
  | { role: 'user'; text: string; jpeg?: Buffer }
  | ({ role: 'assistant' } & ModelReply)
  | { role: 'tool'; toolCallId: string; text: string };

export interface ModelTool {
  name: string;
  description: string;
  /** A JSON Schema. */
  parameters: Record<string, unknown>;
}

export interface ModelRequest {
  messages: ModelMessage[];
  tools: ModelTool[];
  signal: AbortSignal;
}

/** Its message is logged and sent to the client, so it must not quote a prompt or a reply. */
export class CoachModelError extends Error {
  constructor(
    readonly code: 'coachRefused' | 'coachBusy' | 'coachUnavailable' | 'coachTimeout',
    message: string,
  ) {
    super(message);
  }
}

export interface CoachModel {
  /** Returns text, tool calls or both. Rejects with a `CoachModelError`, also when `signal` aborts. */
  generateReply: (request: ModelRequest) => Promise<ModelReply>;
}
