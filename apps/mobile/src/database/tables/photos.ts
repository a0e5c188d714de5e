import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The photos that wait for their upload, and a cache of the latest uploaded ones. */
export const photos = sqliteTable(
  'photos',
  {
    localIndex: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    isUploaded: integer({ mode: 'boolean' }).notNull(),
    jpegBase64: text().notNull(),
  },
  (table) => [index('photos_is_uploaded').on(table.isUploaded)],
);
