import { createHmac, randomInt } from 'node:crypto';

import type { ConnectCodeResponse } from '@workout-meal-log/domain/assistant';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { and, eq, gt } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { connectCodes } from '../../database/tables/oauth';
import type { ServerConfig, ServerServices } from '../../services/ServerServices';

// A guess is matched against the codes of all users, so six digits would be too few: two groups
// give 2 × 10^11 codes. Without vowels, 0 and 1, a code spells no word and is not misread.
const ALPHABET = 'BCDFGHJKLNPQRSTVXZ23456789';
const GROUP_LENGTH = 4;
const LIFETIME_SEC = 600;

function generateGroup(): string {
  return range(GROUP_LENGTH)
    .map(() => ALPHABET.charAt(randomInt(ALPHABET.length)))
    .join('');
}

/** Ignores letter case, spaces and hyphens. */
function hashCode({ authSecret }: ServerConfig, code: string): string {
  const characters = code.toUpperCase().replaceAll(/[\s-]/g, '');
  return createHmac('sha256', authSecret).update(characters).digest('hex');
}

/** Replaces the user's previous code. */
export async function createConnectCode(
  { config, database }: ServerServices,
  userId: string,
): Promise<ConnectCodeResponse> {
  const code = `${generateGroup()} ${generateGroup()}`;
  const values = {
    codeHash: hashCode(config, code),
    expiresAt: new Date(Date.now() + LIFETIME_SEC * MS_PER_SECOND).toISOString(),
  };
  await database
    .insert(connectCodes)
    .values({ userId, ...values })
    .onConflictDoUpdate({ target: connectCodes.userId, set: values });
  return { code, lifetimeSec: LIFETIME_SEC };
}

/** Returns the id of the code's user, or `null` for a code that is unknown, used or expired. */
export async function redeemConnectCode(
  { config, database }: ServerServices,
  code: string,
): Promise<string | null> {
  const [row] = await database
    .delete(connectCodes)
    .where(
      and(
        eq(connectCodes.codeHash, hashCode(config, code)),
        gt(connectCodes.expiresAt, new Date().toISOString()),
      ),
    )
    .returning({ userId: connectCodes.userId });
  return row?.userId ?? null;
}
