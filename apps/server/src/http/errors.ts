import type { ErrorCode, ErrorResponse } from '@workout-meal-log/domain/api';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  signInFailed: 401,
  unauthorized: 401,
  notFound: 404,
  staleCursor: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  mailUnavailable: 503,
  subscriptionRequired: 402,
  dailyLimitReached: 429,
  purchaseRejected: 422,
  storeUnavailable: 503,
  coachRefused: 422,
  coachBusy: 503,
  coachUnavailable: 503,
  coachTimeout: 504,
  garminUnavailable: 503,
  garminLinkFailed: 422,
};

/** An expected failure. Its message is sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  toResponse(): Response {
    const body: ErrorResponse = { code: this.code, message: this.message };
    return Response.json(body, { status: STATUS_BY_CODE[this.code], headers: this.headers });
  }
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error) => {
    if (error instanceof ApiError) return error.toResponse();
    // Hono throws this for a body that is not JSON.
    if (error instanceof HTTPException) {
      return new ApiError('invalidRequest', error.message).toResponse();
    }
    logger.error({ error }, 'request failed');
    return new ApiError('internalError', 'The server failed to handle the request').toResponse();
  };
}
