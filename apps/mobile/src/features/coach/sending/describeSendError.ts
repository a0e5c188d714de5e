import type { ApiErrorCode } from '../../../api/createApiClient';

interface ErrorDescription {
  title: string;
  message: string;
}

const LOG_UNCHANGED = 'Your log has not changed.';

const DESCRIPTIONS: Partial<Record<ApiErrorCode, ErrorDescription>> = {
  coachTimeout: { title: 'Coach is slow, try again', message: LOG_UNCHANGED },
  coachBusy: { title: 'Coach is busy', message: 'Try again in a minute.' },
  rateLimited: { title: 'Too many messages at once', message: 'Try again later.' },
  coachRefused: {
    title: 'Coach can’t help with that',
    message: 'Try asking another way.',
  },
  dailyLimitReached: { title: 'No messages left today', message: 'You can send this tomorrow.' },
  subscriptionRequired: { title: 'This needs the Coach plan', message: 'Your message is kept.' },
  unauthorized: { title: 'Sign in again to send this', message: 'Your message is kept.' },
  payloadTooLarge: { title: 'This photo is too large', message: 'Try another one.' },
  unreachable: { title: 'Needs connection', message: 'It’s kept on this phone.' },
};

export function describeSendError(errorCode: ApiErrorCode): ErrorDescription {
  return DESCRIPTIONS[errorCode] ?? { title: 'Coach is unavailable', message: LOG_UNCHANGED };
}
