import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  GARMIN_RETURN_URL,
  garminAuthorizationSchema,
  type GarminConsents,
  type GarminStatus,
  garminStatusSchema,
} from '@workout-meal-log/domain/garmin';

import { useAccount } from '../../account/AccountContext';
import { ApiError } from '../../api/createApiClient';
import { useShowToast } from '../../components/toast/ToastContext';
import { useServices } from '../../services/ServicesContext';
import { storeStatus } from './garminStatusQuery';
import { describeFailure } from './garminText';

type GarminAction<Input> = UseMutationResult<GarminStatus | null, Error, Input>;

interface ActionOptions<Input> {
  /** Resolves to the new status, or to `null` when the user cancels. */
  run: (input: Input) => Promise<GarminStatus | null>;
  successMessage?: string;
  failureMessage: string;
}

function useGarminAction<Input = void>(options: ActionOptions<Input>): GarminAction<Input> {
  const account = useAccount();
  const services = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: options.run,
    networkMode: 'always',
    // Actions run one after another, so that the last response holds the latest status.
    scope: { id: 'garmin' },
    async onSuccess(status) {
      if (!status) return;
      await storeStatus(account, services, status);
      if (options.successMessage) showToast({ message: options.successMessage });
    },
    onError(error) {
      if (!(error instanceof ApiError)) services.reportError(error);
      showToast({ message: `${options.failureMessage} ${describeFailure(error)}`, isError: true });
    },
  });
}

export function useLinkAction(): GarminAction<GarminConsents> {
  const { api } = useAccount();
  const { openAuthSession } = useServices();

  async function linkGarmin(consents: GarminConsents): Promise<GarminStatus | null> {
    const { authorizationUrl } = await api.request(
      'POST /api/garmin/authorizations',
      garminAuthorizationSchema,
    );
    const returnUrl = await openAuthSession(authorizationUrl, GARMIN_RETURN_URL);
    if (returnUrl === null) return null;

    const { searchParams } = new URL(returnUrl);
    if (searchParams.get('error') === 'access_denied') return null;

    const request = { code: searchParams.get('code'), state: searchParams.get('state'), consents };
    return api.request('POST /api/garmin/link', garminStatusSchema, request);
  }

  return useGarminAction({
    run: linkGarmin,
    successMessage: 'Garmin Connect linked',
    failureMessage: 'Not linked.',
  });
}

export function useUnlinkAction(): GarminAction<void> {
  const { api } = useAccount();
  return useGarminAction({
    run: () => api.request('DELETE /api/garmin/link', garminStatusSchema),
    successMessage: 'Garmin Connect unlinked',
    failureMessage: 'Still linked.',
  });
}

export function useConsentAction(): GarminAction<Partial<GarminConsents>> {
  const { api } = useAccount();
  return useGarminAction({
    run: (consents) => api.request('PUT /api/garmin/consents', garminStatusSchema, consents),
    failureMessage: 'Not changed.',
  });
}

export function useSyncAction(): GarminAction<void> {
  const { api } = useAccount();
  return useGarminAction({
    run: () => api.request('POST /api/garmin/syncs', garminStatusSchema),
    failureMessage: 'Not synced.',
  });
}
