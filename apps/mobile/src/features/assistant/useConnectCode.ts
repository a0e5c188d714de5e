import { useMutation } from '@tanstack/react-query';
import {
  connectCodeResponseSchema,
  type LinkedAssistant,
} from '@workout-meal-log/domain/assistant';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { differenceBy } from 'es-toolkit';
import { useEffect } from 'react';

import { useAccount } from '../../account/AccountContext';
import { type ApiErrorCode, getErrorCode } from '../../api/createApiClient';
import { useShowToast } from '../../components/toast/ToastContext';
import { useServices } from '../../services/ServicesContext';
import { useEntitlements } from '../subscriptions';

export interface ConnectCode {
  code: string;
  expiresAtMs: number;
}

interface ConnectCodeState {
  connectCode: ConnectCode | undefined;
  isRequesting: boolean;
  errorCode: ApiErrorCode | null;
  requestCode: () => void;
}

/** An assistant that links again keeps its id. */
function getLinkKey({ id, linkedAt }: LinkedAssistant): string {
  return `${id} ${linkedAt}`;
}

/** Holds a connect code until a new link among `assistants` shows that it was used. */
export function useConnectCode(assistants: LinkedAssistant[]): ConnectCodeState {
  const { api } = useAccount();
  const { clock, playHaptic } = useServices();
  const { refreshEntitlements } = useEntitlements();
  const showToast = useShowToast();

  const { data, error, isPending, mutate, reset } = useMutation({
    async mutationFn() {
      const requestTimeMs = Date.parse(clock.getNow());
      const { code, lifetimeSec } = await api.request(
        'POST /api/assistants/connect-codes',
        connectCodeResponseSchema,
      );
      const expiresAtMs = requestTimeMs + lifetimeSec * MS_PER_SECOND;
      return { connectCode: { code, expiresAtMs }, previousAssistants: assistants };
    },
    networkMode: 'always',
    onError(requestError) {
      if (getErrorCode(requestError) === 'subscriptionRequired') refreshEntitlements();
    },
  });

  const newAssistant = data && differenceBy(assistants, data.previousAssistants, getLinkKey)[0];
  useEffect(() => {
    if (!newAssistant) return;
    reset();
    playHaptic('success');
    showToast({ message: `${newAssistant.name} is linked` });
  }, [newAssistant, reset, playHaptic, showToast]);

  return {
    connectCode: data?.connectCode,
    isRequesting: isPending,
    errorCode: error && getErrorCode(error),
    requestCode: mutate,
  };
}
