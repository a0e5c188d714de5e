// Drizzle takes longer to build a query than PostgreSQL takes to run it, so sync builds each once.
import { type Column, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { QueryExecutor } from './connection';

// PostgreSQL plans an unnamed statement for its values, and a connection pooler can pass it on.
const UNNAMED_STATEMENT = '';

/** Returns a function that gives the statement of `buildQuery`, built once for each connection. */
export function cacheStatement<Statement>(
  buildQuery: (executor: QueryExecutor) => { prepare: (name: string) => Statement },
): (executor: QueryExecutor) => Statement {
  const statements = new WeakMap<object, Statement>();
  return (executor) => {
    const { session } = executor._;
    const statement = statements.get(session) ?? buildQuery(executor).prepare(UNNAMED_STATEMENT);
    statements.set(session, statement);
    return statement;
  };
}

/** Takes the placeholder values `userId` and `ids`. */
export function matchUserRows(table: { userId: Column; id: Column }): SQL {
  return sql`${table.userId} = ${sql.placeholder('userId')} and ${table.id} = any(${sql.placeholder('ids')})`;
}

/** Selects rows of `table` from the placeholder `rowsJson`, so one statement inserts any number. */
export function selectJsonRows(table: PgTable): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder('rowsJson')}) as json_rows(${sql.join(definitions, sql`, `)})`;
}
