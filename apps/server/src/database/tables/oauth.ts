// @better-auth/oauth-provider prescribes the oauth_ tables and their columns, used or not.
import {
  boolean,
  type ExtraConfigColumn,
  index,
  type IndexBuilder,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { ownerColumns, sessions, users } from './auth';

const recordColumns = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
};

export const oauthClients = pgTable(
  'oauth_clients',
  {
    ...recordColumns,
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    clientId: text().notNull().unique('oauth_clients_client_id_unique'),
    clientSecret: text(),
    clientDiscoveryId: text(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    referenceId: text(),
    name: text().notNull(),
    uri: text(),
    icon: text(),
    contacts: text().array(),
    tos: text(),
    policy: text(),
    softwareId: text(),
    softwareVersion: text(),
    softwareStatement: text(),
    applicationType: text(),
    subjectType: text(),
    scopes: text().array(),
    clientCredentialsScopes: text().array(),
    grantTypes: text().array(),
    responseTypes: text().array(),
    tokenEndpointAuthMethod: text(),
    jwks: text(),
    jwksUri: text(),
    redirectUris: text().array().notNull(),
    postLogoutRedirectUris: text().array(),
    backchannelLogoutUri: text(),
    backchannelLogoutSessionRequired: boolean(),
    enableEndSession: boolean(),
    requirePKCE: boolean(),
    dpopBoundAccessTokens: boolean(),
    skipConsent: boolean(),
    disabled: boolean(),
    metadata: jsonb(),
  },
  (table) => [index().on(table.userId)],
);

const clientColumns = {
  clientId: text()
    .notNull()
    .references(() => oauthClients.clientId, { onDelete: 'cascade' }),
};

export const oauthClientAssertions = pgTable('oauth_client_assertions', {
  id: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const oauthResources = pgTable('oauth_resources', {
  ...recordColumns,
  updatedAt: timestamp({ withTimezone: true }).notNull(),
  identifier: text().notNull().unique(),
  name: text().notNull(),
  accessTokenTtl: integer(),
  refreshTokenTtl: integer(),
  signingAlgorithm: text(),
  signingKeyId: text(),
  allowedScopes: text().array(),
  customClaims: jsonb(),
  dpopBoundAccessTokensRequired: boolean(),
  policyVersion: integer(),
  disabled: boolean(),
  metadata: jsonb(),
});

export const oauthClientResources = pgTable(
  'oauth_client_resources',
  {
    ...recordColumns,
    ...clientColumns,
    resourceId: text()
      .notNull()
      .references(() => oauthResources.identifier, { onDelete: 'cascade' }),
    metadata: jsonb(),
  },
  (table) => [uniqueIndex().on(table.clientId, table.resourceId)],
);

const grantColumns = {
  ...recordColumns,
  ...ownerColumns,
  ...clientColumns,
  referenceId: text(),
  scopes: text().array().notNull(),
  resources: text().array(),
  requestedUserInfoClaims: text().array(),
};

/** A row is the link between a user and an assistant. `lastUsedAt` is our own column. */
export const oauthConsents = pgTable(
  'oauth_consents',
  {
    ...grantColumns,
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    lastUsedAt: instant(),
  },
  (table) => [uniqueIndex().on(table.userId, table.clientId), index().on(table.clientId)],
);

const tokenColumns = {
  ...grantColumns,
  /** The hash of the token. */
  token: text().notNull(),
  sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
  authorizationCodeId: text(),
  confirmation: jsonb(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  revoked: timestamp({ withTimezone: true }),
};

export const oauthRefreshTokens = pgTable(
  'oauth_refresh_tokens',
  {
    ...tokenColumns,
    authTime: timestamp({ withTimezone: true }),
    rotatedAt: timestamp({ withTimezone: true }),
    rotationReplayResponse: text(),
    rotationReplayExpiresAt: timestamp({ withTimezone: true }),
  },
  defineTokenIndexes,
);

export const oauthAccessTokens = pgTable(
  'oauth_access_tokens',
  {
    ...tokenColumns,
    refreshId: uuid().references(() => oauthRefreshTokens.id, { onDelete: 'cascade' }),
  },
  (table) => [...defineTokenIndexes(table), index().on(table.refreshId)],
);

function defineTokenIndexes(
  table: Record<keyof typeof tokenColumns, ExtraConfigColumn>,
): IndexBuilder[] {
  return [
    uniqueIndex().on(table.token),
    index().on(table.userId),
    index().on(table.clientId),
    index().on(table.sessionId),
    index().on(table.authorizationCodeId),
    index().on(table.expiresAt),
  ];
}

export const connectCodes = pgTable(
  'connect_codes',
  { ...ownerColumns, codeHash: text().notNull(), expiresAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId] }), uniqueIndex().on(table.codeHash)],
);
