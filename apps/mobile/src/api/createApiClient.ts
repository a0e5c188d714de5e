import { type ErrorCode, errorResponseSchema } from '@workout-meal-log/domain/api';
import type { z } from 'zod';

import type { CoreServices } from '../services/CoreServices';

const REQUEST_TIMEOUT_MS = 60_000;

/** A method and a path, such as `GET /api/entitlements`. */
type Endpoint = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

/** `unreachable` covers a network failure, a timeout and an answer that is not from the API. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internalError';
}

interface ServerConnection extends Pick<CoreServices, 'fetch'> {
  config: { apiUrl: string };
}

interface RequestContent {
  contentType: string;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** Every method rejects with an `ApiError` unless the server answers with a success. */
export interface ApiClient {
  /** Sends `body` as JSON. */
  request: <Result>(
    endpoint: Endpoint,
    responseSchema: z.ZodType<Result>,
    body?: unknown,
  ) => Promise<Result>;
  uploadBytes: (endpoint: Endpoint, content: RequestContent) => Promise<void>;
  downloadBytes: (endpoint: Endpoint) => Promise<Uint8Array>;
}

function encodeJson(body?: unknown): RequestContent {
  return { contentType: 'application/json', body: JSON.stringify(body) };
}

async function readError(endpoint: Endpoint, response: Response): Promise<ApiError> {
  const { data: errorResponse } = errorResponseSchema.safeParse(await response.json());
  return errorResponse
    ? new ApiError(errorResponse.code, errorResponse.message)
    : new ApiError('unreachable', `${endpoint} returned status ${response.status}`);
}

export function createApiClient({ config, fetch }: ServerConnection, token?: string): ApiClient {
  const authorization = token !== undefined && { Authorization: `Bearer ${token}` };

  async function sendRequest<Body>(
    endpoint: Endpoint,
    { contentType, body }: RequestContent,
    readBody: (response: Response) => Promise<Body>,
  ): Promise<Body> {
    const [method, path = ''] = endpoint.split(' ');
    const abortController = new AbortController();
    const timeoutTimer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(`${config.apiUrl}${path}`, {
        method,
        headers: { 'Content-Type': contentType, ...authorization },
        body,
        credentials: 'omit',
        signal: abortController.signal,
      });
      if (!response.ok) throw await readError(endpoint, response);
      return await readBody(response);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError('unreachable', `${endpoint} failed: ${String(error)}`);
    } finally {
      clearTimeout(timeoutTimer);
    }
  }

  function fetchJson(endpoint: Endpoint, content: RequestContent): Promise<unknown> {
    return sendRequest(endpoint, content, (response) => response.json());
  }

  return {
    async request(endpoint, responseSchema, body) {
      return responseSchema.parse(await fetchJson(endpoint, encodeJson(body)));
    },
    async uploadBytes(endpoint, content) {
      await fetchJson(endpoint, content);
    },
    async downloadBytes(endpoint) {
      const buffer = await sendRequest(endpoint, encodeJson(), (response) =>
        response.arrayBuffer(),
      );
      return new Uint8Array(buffer);
    },
  };
}
