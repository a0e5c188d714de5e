import type { CoreServices } from '@workout-meal-log/mobile/src/services/CoreServices';

interface StubResponse {
  status?: number;
  body: unknown;
}

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

/** Answers each endpoint, such as `GET /api/entitlements`. Any other is unreachable. */
export function createStubFetch(responses: Record<string, StubResponse>): CoreServices['fetch'] {
  return async (url, { method = 'GET' }) => {
    const response = responses[`${method} ${url}`];
    if (!response) throw new TypeError(`No stub response for ${method} ${url}`);
    return createJsonResponse(response.body, response.status);
  };
}
