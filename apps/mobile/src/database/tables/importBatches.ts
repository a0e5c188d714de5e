import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const importBatches = sqliteTable('import_batches', {
  id: text().primaryKey(),
  fileName: text().notNull(),
  rowCount: integer().notNull(),
});
