import { sql } from 'drizzle-orm';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import migrations from './migrations/statements.json';

/** Applies each missing migration in a transaction. `user_version` counts the applied ones. */
export function migrateDatabase(database: SqliteDatabase): void {
  const [pragma] = database.all<{ user_version: number }>(sql`pragma user_version`);
  const appliedCount = pragma?.user_version ?? 0;

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    database.transaction(() => {
      for (const statement of statements) database.run(statement);
      database.run(`pragma user_version = ${index + 1}`);
    });
  }
}
