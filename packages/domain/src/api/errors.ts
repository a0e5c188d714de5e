import { z } from 'zod';

export const errorResponseSchema = z.object({
  code: z.enum([
    'invalidRequest',
    'signInFailed',
    'unauthorized',
    'notFound',
    'staleCursor',
    'payloadTooLarge',
    'rateLimited',
    'internalError',
    'mailUnavailable',
    'subscriptionRequired',
    'dailyLimitReached',
    'purchaseRejected',
    'storeUnavailable',
    'coachRefused',
    'coachBusy',
    'coachUnavailable',
    'coachTimeout',
    'garminUnavailable',
    'garminLinkFailed',
  ]),
  /** Technical English for developers. The app chooses its own text by `code`. */
  message: z.string(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['code'];
