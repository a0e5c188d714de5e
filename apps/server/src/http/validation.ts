import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';

import { ApiError } from './errors';

/** The hook for `zValidator` that answers in the API's error format. */
export function rejectInvalidRequest(result: { success: boolean; error?: z.core.$ZodError }): void {
  if (result.error) throw new ApiError('invalidRequest', z.prettifyError(result.error));
}

export function limitBodySize(maxSizeBytes: number): MiddlewareHandler {
  const measureBody = bodyLimit({
    maxSize: maxSizeBytes,
    onError: () => {
      throw new ApiError('payloadTooLarge', `Request body must be at most ${maxSizeBytes} bytes`, {
        // The body stays unread, so the client must not reuse the connection.
        Connection: 'close',
      });
    },
  });
  return (context, next) => {
    // Node enforces a declared length, and `bodyLimit` would convert the body to a slow web stream.
    const hasAllowedLength = Number(context.req.header('Content-Length')) <= maxSizeBytes;
    return hasAllowedLength || context.req.method === 'GET' ? next() : measureBody(context, next);
  };
}
