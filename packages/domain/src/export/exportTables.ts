import { type ExportTable, isStoredColumn, listColumnNames } from './columns';
import { BODY_TABLES } from './tables/bodyTables';
import { NUTRITION_TABLES } from './tables/nutritionTables';
import { TRAINING_TABLES } from './tables/trainingTables';

/** Every entity but `importBatch`, which means nothing without the changes of its account. */
export const EXPORT_TABLES = [...TRAINING_TABLES, ...NUTRITION_TABLES, ...BODY_TABLES];

export function normalizeColumnName(headerCell: string): string {
  return headerCell.trim().toLowerCase();
}

/** Recognizes one of our files. Letter case, column order and further columns do not matter. */
export function findExportTable(header: string[]): ExportTable | null {
  const columnNames = new Set(header.map(normalizeColumnName));
  const matchingTable = EXPORT_TABLES.find((table) =>
    listColumnNames(table, isStoredColumn).every((name) => columnNames.has(name)),
  );
  return matchingTable ?? null;
}
