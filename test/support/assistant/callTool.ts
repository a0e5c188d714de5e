import type { Client } from '@modelcontextprotocol/client';
import { z } from 'zod';

const toolOutputSchema = z.looseObject({
  batchId: z.string().optional(),
  nextCursor: z.string().optional(),
});

export type ToolOutput = z.infer<typeof toolOutputSchema>;

/** Returns the parsed result of a tool, or rejects with the text of its error. */
export async function callTool(
  client: Client,
  name: string,
  input: Record<string, unknown> = {},
): Promise<ToolOutput> {
  const { content, isError } = await client.callTool({ name, arguments: input });
  const text = content.map((block) => (block.type === 'text' ? block.text : '')).join('');
  if (isError) throw new Error(text);
  return toolOutputSchema.parse(JSON.parse(text));
}

/** Follows `nextCursor` to the last page. */
export async function readAllPages(
  client: Client,
  name: string,
  input: Record<string, unknown>,
): Promise<ToolOutput[]> {
  const pages: ToolOutput[] = [];
  let cursor: string | undefined;
  do {
    const page = await callTool(client, name, { ...input, cursor });
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor !== undefined);
  return pages;
}
