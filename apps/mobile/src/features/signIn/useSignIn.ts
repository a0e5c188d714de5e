import {
  appleNonceResponseSchema,
  type EmailSignInRequest,
  sessionSchema,
} from '@workout-meal-log/domain/api';
import { useState } from 'react';
import { z } from 'zod';

import { useAccountManager } from '../../account/AccountContext';
import { ApiError, createApiClient } from '../../api/createApiClient';
import { useServices } from '../../services/ServicesContext';
import type { AppleSignIn } from '../../services/UiServices';

const DEFAULT_ERROR_MESSAGE = 'Sign-in failed, try again';
const ERROR_MESSAGES: Partial<Record<ApiError['code'], string>> = {
  unreachable: 'Needs connection. Check that you are online, then try again.',
  rateLimited: 'Too many attempts. Try again later.',
  mailUnavailable: 'The email could not be sent. Check the address, then try again.',
};

/** Each action resolves to whether it succeeded. */
interface SignInActions {
  requestCode: (email: string) => Promise<boolean>;
  signInWithCode: (request: EmailSignInRequest) => Promise<boolean>;
  signInWithApple: (appleSignIn: AppleSignIn) => Promise<boolean>;
  isBusy: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

export function useSignIn(): SignInActions {
  const services = useServices();
  const { signIn } = useAccountManager();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const api = createApiClient(services);

  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) services.reportError(error);
      const specificMessage = error instanceof ApiError ? ERROR_MESSAGES[error.code] : undefined;
      setErrorMessage(specificMessage ?? DEFAULT_ERROR_MESSAGE);
      services.playHaptic('error');
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    errorMessage,
    clearError: () => setErrorMessage(null),
    requestCode: (email) =>
      runAction(() => api.request('POST /api/sign-in/email-code', z.unknown(), { email })),
    signInWithCode: (request) =>
      runAction(async () => {
        await signIn(await api.request('POST /api/sign-in/email', sessionSchema, request));
      }),
    signInWithApple: (appleSignIn) =>
      runAction(async () => {
        const { nonce } = await api.request(
          'POST /api/sign-in/apple-nonce',
          appleNonceResponseSchema,
        );
        const credential = await appleSignIn.requestCredential(nonce);
        if (credential === null) return;
        const request = { ...credential, nonce };
        await signIn(await api.request('POST /api/sign-in/apple', sessionSchema, request));
      }),
  };
}
