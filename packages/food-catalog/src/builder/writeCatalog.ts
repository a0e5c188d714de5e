import type Database from 'better-sqlite3';
import { eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { isEqual, uniq } from 'es-toolkit';

import {
  brandedIndex,
  type CatalogDatabase,
  foodIndex,
  foodPhrases,
  type FoodRow,
  foods,
  type SearchIndex,
  vocabulary,
} from '../schema';
import { extractSearchTerms, toPhrase } from '../terms';
import type { SourceFood } from './sourceFood';

// Without the prefix indexes, a one-letter query would merge the lists of thousands of terms.
const INDEX_DEFINITION = 'fts4(terms, content="", matchinfo=fts3, prefix="1,2")';
// Drizzle cannot declare virtual or WITHOUT ROWID tables.
const CREATE_TABLES = `
  CREATE TABLE foods (
    rank INTEGER PRIMARY KEY, id TEXT, barcode INTEGER, name TEXT NOT NULL, brand TEXT,
    kcal INTEGER NOT NULL, protein_g INTEGER NOT NULL, carbs_g INTEGER NOT NULL,
    fat_g INTEGER NOT NULL, portions TEXT NOT NULL, traits TEXT
  );
  CREATE UNIQUE INDEX foods_id ON foods (id) WHERE id IS NOT NULL;
  CREATE UNIQUE INDEX foods_barcode ON foods (barcode) WHERE barcode IS NOT NULL;
  CREATE VIRTUAL TABLE food_index USING ${INDEX_DEFINITION};
  CREATE VIRTUAL TABLE branded_index USING ${INDEX_DEFINITION};
  CREATE TABLE food_phrases (
    phrase TEXT PRIMARY KEY, food_rank INTEGER NOT NULL, is_alias INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE vocabulary (term TEXT PRIMARY KEY, best_rank INTEGER NOT NULL) WITHOUT ROWID;
`;
const COMPACT_FILE = `INSERT INTO food_index (food_index) VALUES ('optimize'); VACUUM;`;

// Product names hold typos of their own, so a rare term is not evidence of correct spelling.
const MIN_BRANDED_TERM_COUNT = 20;

function toFoodRow(food: SourceFood, rank: number): Omit<FoodRow, 'traits'> {
  return {
    rank,
    id: food.id ?? null,
    barcode: food.barcode ?? null,
    name: food.name,
    brand: food.brand ?? null,
    ...food.nutrientsPer100G,
    portions: food.portions.map(({ label, weightG }) => [label, weightG]),
  };
}

function insertFoods(database: CatalogDatabase, sourceFoods: SourceFood[]): void {
  const insertFood = database
    .insert(foods)
    .values({
      rank: sql.placeholder('rank'),
      id: sql.placeholder('id'),
      barcode: sql.placeholder('barcode'),
      name: sql.placeholder('name'),
      brand: sql.placeholder('brand'),
      kcal: sql.placeholder('kcal'),
      proteinG: sql.placeholder('proteinG'),
      carbsG: sql.placeholder('carbsG'),
      fatG: sql.placeholder('fatG'),
      portions: sql.placeholder('portions'),
    })
    .prepare();
  for (const [rank, food] of sourceFoods.entries()) insertFood.run(toFoodRow(food, rank));
}

/** Writes the phrases and traits of the common foods. */
function insertCommonDetails(database: CatalogDatabase, sourceFoods: SourceFood[]): void {
  for (const [foodRank, { name, common }] of sourceFoods.entries()) {
    if (common === undefined) continue;
    const phrases = uniq([name, ...common.aliases].map(toPhrase));
    const rows = phrases.map((phrase, index) => ({ phrase, foodRank, isAlias: index > 0 }));
    database.insert(foodPhrases).values(rows).run();
    database.update(foods).set({ traits: common.traits }).where(eq(foods.rank, foodRank)).run();
  }
}

/** Pack sizes of one product differ only in their barcode, and should be one search result. */
function isSameProduct(food: SourceFood, otherFood: SourceFood | undefined): boolean {
  return food.name === otherFood?.name && isEqual(food, { ...otherFood, barcode: food.barcode });
}

function prepareDocumentInsert(
  database: CatalogDatabase,
  index: SearchIndex,
): (rank: number, terms: string[]) => void {
  const statement = database
    .insert(index)
    .values({ docid: sql.placeholder('rank'), terms: sql.placeholder('terms') })
    .prepare();
  // better-sqlite3 binds a number as a real, which a contentless table refuses as a docid.
  return (rank, terms) => statement.run({ rank: BigInt(rank), terms: terms.join(' ') });
}

/** Fills the FTS indexes and the vocabulary. */
function insertTerms(database: CatalogDatabase, sourceFoods: SourceFood[]): void {
  const insertDocument = prepareDocumentInsert(database, foodIndex);
  const insertBrandedDocument = prepareDocumentInsert(database, brandedIndex);
  const foodCountByTerm = new Map<string, number>();
  const bestRankByTerm = new Map<string, number>();
  for (const [rank, food] of sourceFoods.entries()) {
    if (isSameProduct(food, sourceFoods[rank - 1])) continue;
    const { name, brand = '', barcode } = food;
    const aliases = food.common?.aliases ?? [];
    const terms = uniq(extractSearchTerms([name, brand, ...aliases].join(' ')));
    if (barcode === undefined) insertDocument(rank, terms);
    else insertBrandedDocument(rank, terms);
    for (const term of terms) {
      const foodCount = (foodCountByTerm.get(term) ?? 0) + 1;
      foodCountByTerm.set(term, foodCount);
      const isWellSpelled = barcode === undefined || foodCount >= MIN_BRANDED_TERM_COUNT;
      if (isWellSpelled && !bestRankByTerm.has(term)) bestRankByTerm.set(term, rank);
    }
  }
  for (const [term, bestRank] of bestRankByTerm) {
    database.insert(vocabulary).values({ term, bestRank }).run();
  }
}

/** Fills an empty database. The index of a food in `sourceFoods` becomes its search rank. */
export function writeCatalog(client: Database.Database, sourceFoods: SourceFood[]): void {
  client.exec(CREATE_TABLES);
  drizzle(client, { casing: 'snake_case' }).transaction((transaction) => {
    insertFoods(transaction, sourceFoods);
    insertCommonDetails(transaction, sourceFoods);
    insertTerms(transaction, sourceFoods);
  });
  client.exec(COMPACT_FILE);
}
