import { type Column, inArray, type SQL, sql } from 'drizzle-orm';

/** Like `inArray`, with one JSON parameter, so that one statement serves a list of any length. */
export function isInList(column: Column, values: string[]): SQL {
  return inArray(column, sql`(select value from json_each(${JSON.stringify(values)}))`);
}
