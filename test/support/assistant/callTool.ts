import { z } from 'zod';

/** The official client of either protocol. */
export interface ToolClient {
  callTool: (request: { name: string; arguments: Record<string, unknown> }) => Promise<unknown>;
}

const callResultSchema = z.object({
  content: z.tuple([z.object({ text: z.string() })]),
  isError: z.boolean().optional(),
});

const toolOutputSchema = z.looseObject({
  batchId: z.string().optional(),
  nextCursor: z.string().optional(),
});

export type ToolOutput = z.infer<typeof toolOutputSchema>;

/** Returns the parsed result of a tool, or rejects with the text of its error. */
export async function callTool(
  client: ToolClient,
  name: string,
  input: Record<string, unknown> = {},
): Promise<ToolOutput> {
  const { content, isError } = callResultSchema.parse(
    await client.callTool({ name, arguments: input }),
  );
  const [{ text }] = content;
  if (isError) throw new Error(text);
  return toolOutputSchema.parse(JSON.parse(text));
}

/** Follows `nextCursor` to the last page. */
export async function readAllPages(
  client: ToolClient,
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
