import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** `column` holds sets or steps. */
export function matchExercise(column: AnyPgColumn, exerciseId: string): SQL {
  return sql`${column} @> ${JSON.stringify([{ exerciseId }])}`;
}

/** Ignores case. Unlike in LIKE, no character of `text` is a wildcard. */
export function matchSubstring(column: AnyPgColumn, text: string): SQL {
  return sql`strpos(lower(${column}), lower(${text})) > 0`;
}
