import { type ErrorCode, errorResponseSchema } from '@workout-meal-log/domain/api';
import type { z } from 'zod';

import type { CoreServices } from '../services/CoreServices';

const REQUEST_TIMEOUT_MS = 60_000;

/** A method and a path, such as `GET /api/entitlements`. */
type Endpoint = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

/** `unreachable` covers a network failure, a timeout and an answer that is not from the API. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string,
  ) {
    super(message);
  }
}

interface ServerConnection extends Pick<CoreServices, 'fetch'> {
  config: { apiUrl: string };
}

export interface ApiClient {
  /** Sends `body` as JSON. Rejects with an `ApiError` unless the server answers with a success. */
  request: <Result>(
    endpoint: Endpoint,
    responseSchema: z.ZodType<Result>,
    body?: unknown,
  ) => Promise<Result>;
}

export function createApiClient({ config, fetch }: ServerConnection, token?: string): ApiClient {
  const headers = {
    'Content-Type': 'application/json',
    ...(token !== undefined && { Authorization: `Bearer ${token}` }),
  };

  async function fetchJson(endpoint: Endpoint, body: unknown): Promise<[Response, unknown]> {
    const [method, path = ''] = endpoint.split(' ');
    const abortController = new AbortController();
    const timeoutTimer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(`${config.apiUrl}${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
        credentials: 'omit',
        signal: abortController.signal,
      });
      return [response, await response.json()];
    } catch (error) {
      throw new ApiError('unreachable', `${endpoint} failed: ${String(error)}`);
    } finally {
      clearTimeout(timeoutTimer);
    }
  }

  return {
    async request(endpoint, responseSchema, body) {
      const [response, json] = await fetchJson(endpoint, body);
      if (response.ok) return responseSchema.parse(json);

      const { data: errorResponse } = errorResponseSchema.safeParse(json);
      if (errorResponse) throw new ApiError(errorResponse.code, errorResponse.message);
      throw new ApiError('unreachable', `${endpoint} returned status ${response.status}`);
    },
  };
}
