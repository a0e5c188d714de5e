import { real } from 'drizzle-orm/sqlite-core';

export const nutrientColumns = {
  kcal: real().notNull(),
  proteinG: real().notNull(),
  carbsG: real().notNull(),
  fatG: real().notNull(),
};
