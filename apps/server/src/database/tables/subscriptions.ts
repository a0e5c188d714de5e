import { TIERS } from '@workout-meal-log/domain/api';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { ownerColumns } from './auth';

export const subscriptions = pgTable(
  'subscriptions',
  { ...ownerColumns, tier: text({ enum: TIERS }).notNull(), expiresAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId] })],
);
