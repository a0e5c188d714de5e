import { jest } from '@jest/globals';
import type { Tier } from '@workout-meal-log/domain/api';
import type { LinkedAssistant } from '@workout-meal-log/domain/assistant';
import type { AssistantServices } from '@workout-meal-log/mobile/src/services/AssistantServices';

import { createEntitlementsCache } from './cachedEntitlements';
import { createStubFetch } from './createStubFetch';
import { openRoute, renderApp } from './renderApp';

type StubResponses = Parameters<typeof createStubFetch>[0];

interface AssistantSectionOptions {
  tier?: Tier;
  assistants?: LinkedAssistant[];
  responses?: StubResponses;
}

/** Opens Connections. A change to the returned `responses` applies to later requests. */
export async function renderAssistantSection({
  tier = 'connect',
  assistants = [],
  ...options
}: AssistantSectionOptions = {}) {
  const responses: StubResponses = {
    'GET /api/assistants': { body: { assistants } },
    'POST /api/assistants/connect-codes': { body: { code: 'K7QD 4XHB', lifetimeSec: 600 } },
    ...options.responses,
  };
  const copyText = jest.fn<AssistantServices['copyText']>();
  const { device } = await renderApp({
    fetch: createStubFetch(responses),
    keyValueStore: createEntitlementsCache({ tier }),
    services: { copyText },
  });
  await openRoute('Connections');
  return { device, responses, copyText };
}
