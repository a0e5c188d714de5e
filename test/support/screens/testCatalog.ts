import { DRIZZLE_CONFIG } from '@workout-meal-log/mobile/src/services/SqliteDatabase';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { once } from 'es-toolkit';

// The builder's own openCatalog uses import.meta, which Jest's CommonJS modules lack.
export const openTestCatalog = once(async () => {
  const filePath = require.resolve('@workout-meal-log/mobile/assets/generated/food-catalog.db');
  return drizzle(new Sqlite(filePath, { readonly: true }), DRIZZLE_CONFIG);
});
