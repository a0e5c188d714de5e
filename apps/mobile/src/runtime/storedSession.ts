import { type Session, sessionSchema } from '@workout-meal-log/domain/api';

import type { TokenStore } from '../services/CoreServices';

export async function readStoredSession(tokenStore: TokenStore): Promise<Session | null> {
  const sessionJson = await tokenStore.read();
  return sessionJson === null ? null : sessionSchema.parse(JSON.parse(sessionJson));
}

export function writeStoredSession(tokenStore: TokenStore, session: Session): Promise<void> {
  return tokenStore.write(JSON.stringify(session));
}
