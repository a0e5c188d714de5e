import type { CommitHandler } from '../database/Log';

/** Run in this order in every transaction that writes log rows. */
export const COMMIT_HANDLERS: CommitHandler[] = [];
