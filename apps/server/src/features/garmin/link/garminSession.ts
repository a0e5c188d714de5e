import { countMinutesBetween } from '@workout-meal-log/domain/dates';

import { withAdvisoryLock } from '../../../database/advisoryLock';
import type { QueryExecutor } from '../../../database/connection';
import {
  type GarminClient,
  GarminError,
  type GarminUserApi,
  isGarminError,
} from '../../../services/GarminServices';
import type { ServerServices } from '../../../services/ServerServices';
import { type LinkRow, readLinkRow, updateLink } from './linkQueries';
import { decryptTokens, encryptTokens, type StoredTokens } from './storedTokens';

const REFRESH_MARGIN_MIN = 10;

/** Exclusive use of one user's link. */
export interface GarminSession {
  /** The connection that holds the lock. Use it for every query of the session. */
  connection: QueryExecutor;
  /** As it was when the session began. */
  link: LinkRow;
  /** Runs `request` with a valid access token, twice if Garmin refuses the first. Await each call. */
  callApi: <Result>(request: (api: GarminUserApi) => Promise<Result>) => Promise<Result>;
}

export function requireGarminClient({ garmin }: ServerServices): GarminClient {
  if (!garmin) throw new GarminError('unavailable', 'GARMIN_CLIENT_ID is not set on this server');
  return garmin;
}

/** A refresh token works once, and creating a workout is not idempotent, so neither may race. */
export function withLinkLock(
  { database }: ServerServices,
  userId: string,
  run: (connection: QueryExecutor) => Promise<void>,
): Promise<void> {
  return withAdvisoryLock(database, `garmin/${userId}`, run);
}

/** The caller must hold `withLinkLock` on `connection`. */
export function createSession(
  services: ServerServices,
  connection: QueryExecutor,
  link: LinkRow,
): GarminSession {
  let storedTokens: StoredTokens = link;

  async function createApi(): Promise<GarminUserApi> {
    const { accessToken } = await decryptTokens(services, storedTokens);
    return requireGarminClient(services).createUserApi(accessToken);
  }

  async function rotateTokens(): Promise<void> {
    const { refreshToken } = await decryptTokens(services, storedTokens);
    const tokens = await requireGarminClient(services).refreshTokens(refreshToken);
    storedTokens = await encryptTokens(services, tokens);
    await updateLink(connection, link.userId, storedTokens);
  }

  return {
    connection,
    link,
    async callApi(request) {
      const remainingMin = countMinutesBetween(
        services.getNow(),
        storedTokens.accessTokenExpiresAt,
      );
      if (remainingMin > REFRESH_MARGIN_MIN) {
        try {
          return await request(await createApi());
        } catch (error) {
          if (!isGarminError(error, 'unauthorized')) throw error;
        }
      }
      await rotateTokens();
      return request(await createApi());
    },
  };
}

/** Does nothing for a user who is not linked. */
export function withSession(
  services: ServerServices,
  userId: string,
  run: (session: GarminSession) => Promise<void>,
): Promise<void> {
  return withLinkLock(services, userId, async (connection) => {
    const link = await readLinkRow(connection, userId);
    if (link) await run(createSession(services, connection, link));
  });
}
