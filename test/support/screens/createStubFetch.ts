import type { CoreServices } from '@workout-meal-log/mobile/src/services/CoreServices';

interface StubResponse {
  status?: number;
  body: unknown;
}

/** Answers each endpoint, such as `GET /api/entitlements`. Any other is unreachable. */
export function createStubFetch(responses: Record<string, StubResponse>): CoreServices['fetch'] {
  return async (url, { method = 'GET' }) => {
    const response = responses[`${method} ${url}`];
    if (!response) throw new TypeError(`No stub response for ${method} ${url}`);
    return new Response(JSON.stringify(response.body), { status: response.status ?? 200 });
  };
}
