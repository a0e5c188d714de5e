import { pgTable, text } from 'drizzle-orm/pg-core';

/**
 * Lets a phone confirm that its account was deleted before it erases its copy. A missing user is
 * no such proof: after the database is restored from a backup, the phone may hold the only copy.
 */
export const deletedAccounts = pgTable('deleted_accounts', {
  /** SHA-256 of the random user id, which only the account's own devices still know. */
  userIdHash: text().primaryKey(),
});
