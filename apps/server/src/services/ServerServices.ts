import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';

import type { CommitHandler } from '../database/commitChanges';
import type { Database } from '../database/connection';
import type { AccountServices } from './AccountServices';
import type { CoachServices } from './CoachServices';
import type { Entitlements } from './Entitlements';
import type { GarminServices } from './GarminServices';
import type { Mailer } from './Mailer';
import type { StoreServices } from './StoreServices';

export interface ServerConfig {
  publicUrl: string;
  /** Signs session tokens, keys the hash of sign-in codes and encrypts other services' tokens. */
  authSecret: string;
  /** The audience of Apple identity tokens. */
  appleBundleId: string;
  /** The number of reverse proxies that append to `X-Forwarded-For`. */
  trustedProxyCount: number;
}

export interface ServerServices
  extends AccountServices, CoachServices, GarminServices, StoreServices {
  config: ServerConfig;
  database: Database;
  commitHandlers: CommitHandler[];
  logger: Logger;
  mailer: Mailer;
  /** Resolves the public key that signed an Apple identity token. */
  appleKeys: JWTVerifyGetKey;
  entitlements: Entitlements;
}
