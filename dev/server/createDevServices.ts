import { COMMIT_HANDLERS } from '@workout-meal-log/server/src/commitHandlers';
import type { Database } from '@workout-meal-log/server/src/database/connection';
import type {
  ServerConfig,
  ServerServices,
} from '@workout-meal-log/server/src/services/ServerServices';

import { DEV_BUNDLE_ID } from '../devAppConfig';
import { type FakeGarmin, startFakeGarmin } from '../fakeGarmin/server/startFakeGarmin';
import { createFakeAccountServices } from './createFakeAccountServices';
import { createFakeCoachServices } from './createFakeCoachServices';
import { createFakeStoreServices } from './createFakeStoreServices';
import { createFakeAppleIssuer, type FakeAppleIssuer } from './fakeAppleIssuer';
import { createFakeEntitlements, type FakeEntitlements } from './fakeEntitlements';
import { createFakeMailer, type SentCode } from './fakeMailer';

export const DEV_SERVER_CONFIG: ServerConfig = {
  publicUrl: 'http://localhost',
  authSecret: 'development-secret-5f1c9b7e3a0d48c6b2e7',
  appleBundleId: DEV_BUNDLE_ID,
  trustedProxyCount: 0,
};

export interface DevServices extends ServerServices {
  entitlements: FakeEntitlements;
  appleIssuer: FakeAppleIssuer;
  /** Listens on a loopback port until it is stopped. */
  fakeGarmin: FakeGarmin;
  /** Oldest first. */
  sentCodes: SentCode[];
}

export async function createDevServices(
  database: Database,
  logger: ServerServices['logger'],
  onCode?: (sentCode: SentCode) => void,
): Promise<DevServices> {
  const appleIssuer = await createFakeAppleIssuer(DEV_SERVER_CONFIG.appleBundleId);
  const fakeGarmin = await startFakeGarmin(DEV_SERVER_CONFIG.publicUrl);
  const sentCodes: SentCode[] = [];
  return {
    config: DEV_SERVER_CONFIG,
    database,
    commitHandlers: COMMIT_HANDLERS,
    logger,
    mailer: createFakeMailer((sentCode) => {
      sentCodes.push(sentCode);
      onCode?.(sentCode);
    }),
    appleKeys: appleIssuer.keys,
    entitlements: createFakeEntitlements(database),
    ...createFakeAccountServices(),
    ...createFakeCoachServices(),
    ...createFakeStoreServices(),
    garmin: fakeGarmin.client,
    fakeGarmin,
    appleIssuer,
    sentCodes,
  };
}
