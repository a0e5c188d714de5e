import { MCP_PATH } from '@workout-meal-log/domain/assistant';

import type { ServerConfig } from '../../services/ServerServices';

export const CONSENT_PATH = '/connect';
export const ERROR_PAGE_PATH = `${CONSENT_PATH}/error`;

/** The hosts of Claude, ChatGPT and Grok. */
export const KNOWN_ASSISTANT_HOSTS = ['claude.ai', 'claude.com', 'chatgpt.com', 'grok.com'];

export function getMcpUrl({ publicUrl }: ServerConfig): URL {
  return new URL(MCP_PATH, publicUrl);
}

/** A custom scheme stays in the result, because any app can put any host after its scheme. */
export function getRedirectHost(redirectUri: string): string {
  const { protocol, hostname } = new URL(redirectUri);
  return ['https:', 'http:'].includes(protocol) ? hostname : `${protocol}//${hostname}`;
}
