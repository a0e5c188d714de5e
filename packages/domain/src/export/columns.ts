import { snakeCase, uniq } from 'es-toolkit';

import type { EntityName } from '../changes';

/** An empty cell is `null`, except for `text`, where it is the empty string. */
export type StoredCellType = 'string' | 'text' | 'number' | 'boolean' | 'date' | 'json';

/** A derived cell helps in a spreadsheet, and an import ignores it. */
type DerivedCellType = 'localTime' | 'exerciseName';

export type Fields = Record<string, unknown>;

export interface Column<Type = StoredCellType | DerivedCellType> {
  name: string;
  field: string;
  type: Type;
}

/** An array field, each item of which is one CSV row. */
export interface ItemList {
  field: string;
  /** Holds the item's position from 1, so that sorting the rows loses nothing. */
  positionColumnName: string;
  columns: Column[];
}

/** The layout of one entity's CSV file. */
export interface ExportTable {
  entity: EntityName;
  /** Without the extension. */
  fileName: string;
  idColumnName: string;
  /** These are repeated in the row of every item. An entry without items has one row. */
  columns: Column[];
  lists: ItemList[];
}

/** Names each column after its field, in snake case. */
export function defineColumns(
  typesByField: Record<string, StoredCellType>,
  namePrefix = '',
): Column[] {
  return Object.entries(typesByField).map(([field, type]) => ({
    name: `${namePrefix}${snakeCase(field)}`,
    field,
    type,
  }));
}

export function defineLocalTimeColumn(field: string, name = 'local_time'): Column {
  return { name, field, type: 'localTime' };
}

export function isStoredColumn(column: Column): column is Column<StoredCellType> {
  return column.type !== 'localTime' && column.type !== 'exerciseName';
}

export function listColumnNames(
  { idColumnName, columns, lists }: ExportTable,
  isIncluded: (column: Column) => boolean = () => true,
): string[] {
  function getNames(candidates: Column[]): string[] {
    return candidates.filter(isIncluded).map(({ name }) => name);
  }

  const itemNames = lists.flatMap((list) => [list.positionColumnName, ...getNames(list.columns)]);
  return uniq([idColumnName, ...getNames(columns), ...itemNames]);
}
