import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns } from '../columns';

export const importBatches = pgTable(
  'import_batches',
  {
    ...entityKeyColumns,
    fileName: text().notNull(),
    rowCount: integer().notNull(),
  },
  defineEntityKey,
);
