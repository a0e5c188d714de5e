import type { Instant } from '@workout-meal-log/domain/dates';
import {
  type AnyPgColumn,
  customType,
  doublePrecision,
  primaryKey,
  type PrimaryKeyBuilder,
  uuid,
} from 'drizzle-orm/pg-core';
import parseTimestamp from 'postgres-date';

import { ownerColumns } from './tables/auth';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(Number(parseTimestamp(value))).toISOString(),
});

export const entityKeyColumns = { ...ownerColumns, id: uuid().notNull() };

export const nutrientColumns = {
  kcal: doublePrecision().notNull(),
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
};

export function defineEntityKey(table: {
  userId: AnyPgColumn;
  id: AnyPgColumn;
}): PrimaryKeyBuilder[] {
  return [primaryKey({ columns: [table.userId, table.id] })];
}
