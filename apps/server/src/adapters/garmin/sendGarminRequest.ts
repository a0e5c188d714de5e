import { parse as parseJson } from 'lossless-json';
import type { z } from 'zod';

import { GarminError, type GarminErrorReason } from '../../services/GarminServices';

const REQUEST_TIMEOUT_MS = 10_000;

interface GarminRequest<Result> extends RequestInit {
  /** Names the request in an error message, which must not hold a URL with ids or a token. */
  operation: string;
  url: string;
  /** Receives each JSON number as its text, because Garmin's ids are 64-bit integers. */
  responseSchema: z.ZodType<Result>;
  getErrorReason: (status: number, body: string) => GarminErrorReason;
}

export async function sendGarminRequest<Result>({
  operation,
  url,
  responseSchema,
  getErrorReason,
  ...init
}: GarminRequest<Result>): Promise<Result> {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    // With `redirect: 'error'`, Node 20 stops observing `signal` after a garbage collection.
    const response = await fetch(url, { ...init, signal, redirect: 'manual' });
    const body = await response.text();
    if (!response.ok) {
      const message = `Garmin returned status ${response.status} for ${operation}`;
      throw new GarminError(getErrorReason(response.status, body), message);
    }
    return responseSchema.parse(
      body === '' ? null : parseJson(body, null, { parseNumber: String }),
    );
  } catch (error) {
    if (error instanceof GarminError) throw error;
    throw new GarminError('unavailable', `${operation} at Garmin failed: ${String(error)}`);
  }
}
