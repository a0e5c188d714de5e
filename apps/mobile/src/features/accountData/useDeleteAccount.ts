import { useMutation } from '@tanstack/react-query';

import { useAccountManager } from '../../account/AccountContext';
import { ApiError, type ApiErrorCode, getErrorCode } from '../../api/createApiClient';
import { useServices } from '../../services/ServicesContext';

const DEFAULT_ERROR_MESSAGE = 'Your account could not be deleted. Try again in a few minutes.';
const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: 'The deletion could not be confirmed. Check your connection, then try again.',
  unauthorized: 'You are signed out. Sign in again to delete your account.',
};

interface AccountDeletion {
  /** A success signs the user out, which closes every screen. */
  deleteAccount: () => void;
  isPending: boolean;
  errorMessage: string | null;
}

export function useDeleteAccount(): AccountDeletion {
  const { deleteAccount } = useAccountManager();
  const { playHaptic, reportError } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    networkMode: 'always',
    onError(cause) {
      if (!(cause instanceof ApiError)) reportError(cause);
      playHaptic('error');
    },
  });
  const errorMessage = error && (ERROR_MESSAGES[getErrorCode(error)] ?? DEFAULT_ERROR_MESSAGE);
  return { deleteAccount: mutate, isPending, errorMessage };
}
