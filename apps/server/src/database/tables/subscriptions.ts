import { PAID_TIERS, STORE_NAMES, SUBSCRIPTION_STATUSES } from '@workout-meal-log/domain/api';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { ownerColumns } from './auth';

export const subscriptions = pgTable(
  'subscriptions',
  {
    ...ownerColumns,
    store: text({ enum: STORE_NAMES }).notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    id: text().notNull(),
    tier: text({ enum: PAID_TIERS }).notNull(),
    /** `inactive` covers expired, refunded, paused and unpaid subscriptions. */
    status: text({ enum: [...SUBSCRIPTION_STATUSES, 'inactive'] }).notNull(),
    expiresAt: instant().notNull(),
    renewalTier: text({ enum: PAID_TIERS }),
    /** The subscription that this one took over from, which then grants nothing. */
    replacedId: text(),
    /** When the store was asked for this state. An earlier answer never replaces a later one. */
    checkedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.userId),
    index().on(table.replacedId),
  ],
);

export const allowanceUsage = pgTable(
  'allowance_usage',
  {
    ...ownerColumns,
    allowance: text({ enum: ['coachMessage', 'mealParse'] }).notNull(),
    /** A date in the user's time zone, or `lifetime`. */
    period: text().notNull(),
    usedCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.allowance, table.period] })],
);
