import type { SqliteDatabase } from '../services/SqliteDatabase';

/** Memoizes `create` for each database. Use it to prepare a statement that runs once per row. */
export function cachePerDatabase<Value>(
  create: (database: SqliteDatabase) => Value,
): (database: SqliteDatabase) => Value {
  const values = new WeakMap<SqliteDatabase, Value>();
  return (database) => {
    const value = values.get(database) ?? create(database);
    values.set(database, value);
    return value;
  };
}
