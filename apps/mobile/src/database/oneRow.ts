import { type Placeholder, sql } from 'drizzle-orm';

/**
 * The `limit` of a prepared statement. Drizzle would bind a number as a parameter, and SQLite then
 * compiles the statement again on every run. Drizzle accepts SQL here, but its typings omit that.
 */
export const ONE_ROW = sql.raw('1') as unknown as Placeholder;
