import { type Column, inArray, type SQL, sql } from 'drizzle-orm';

/** Like `inArray`, with one JSON parameter: SQLite limits the number of parameters. */
export function isInList(column: Column, values: string[]): SQL {
  return inArray(column, sql`(select value from json_each(${JSON.stringify(values)}))`);
}
