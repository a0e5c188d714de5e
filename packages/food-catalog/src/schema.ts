import {
  type BaseSQLiteDatabase,
  customType,
  integer,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { FoodTraits } from './foodTraits';

/** The catalog file, opened with `casing: 'snake_case'`. */
export type CatalogDatabase = BaseSQLiteDatabase<'sync', unknown>;

// A small integer takes 2 bytes and a real takes 8, which adds up over 400,000 rows.
const hundredths = customType<{ data: number; driverData: number }>({
  dataType: () => 'integer',
  toDriver: (value) => Math.round(value * 100),
  fromDriver: (value) => value / 100,
});

/** A branded food has a `barcode`, and any other food has an `id`. Nutrients are per 100 g. */
export const foods = sqliteTable('foods', {
  /** Rows are stored best first, so a search stops at its limit and never sorts. */
  rank: integer().primaryKey(),
  id: text(),
  barcode: integer(),
  name: text().notNull(),
  brand: text(),
  kcal: hundredths().notNull(),
  proteinG: hundredths().notNull(),
  carbsG: hundredths().notNull(),
  fatG: hundredths().notNull(),
  portions: text({ mode: 'json' }).$type<[label: string, weightG: number][]>().notNull(),
  /** Only common foods have traits. */
  traits: text({ mode: 'json' }).$type<FoodTraits>(),
});

/** A contentless FTS4 index of the common and generic foods. Its `docid` is `foods.rank`. */
export const foodIndex = sqliteTable('food_index', {
  docid: integer().notNull(),
  terms: text().notNull(),
});

/** The same for the branded foods, which are most of the rows and which few searches reach. */
export const brandedIndex = sqliteTable('branded_index', {
  docid: integer().notNull(),
  terms: text().notNull(),
});

/** The names and aliases of common foods, as terms joined by spaces. */
export const foodPhrases = sqliteTable('food_phrases', {
  phrase: text().primaryKey(),
  foodRank: integer().notNull(),
  isAlias: integer({ mode: 'boolean' }).notNull(),
});

/** The terms that count as correctly spelled. */
export const vocabulary = sqliteTable('vocabulary', {
  term: text().primaryKey(),
  /** Lower for the terms of common foods, which a typo more likely means. */
  bestRank: integer().notNull(),
});

export type FoodRow = typeof foods.$inferSelect;
export type SearchIndex = typeof foodIndex | typeof brandedIndex;
