import { useMutation } from '@tanstack/react-query';
import type { LinkedAssistant } from '@workout-meal-log/domain/assistant';
import { z } from 'zod';

import { useAccount } from '../../account/AccountContext';
import { useShowToast } from '../../components/toast/ToastContext';
import { ASSISTANTS_QUERY_KEY } from './useLinkedAssistants';

interface Revocation {
  revoke: () => void;
  isRevoking: boolean;
}

export function useRevokeAssistant({ id, name }: LinkedAssistant): Revocation {
  const { api, queryClient } = useAccount();
  const showToast = useShowToast();

  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request(`DELETE /api/assistants/${id}`, z.unknown()),
    networkMode: 'always',
    async onSuccess() {
      // A poll that started before the revocation would bring the row back.
      await queryClient.cancelQueries({ queryKey: ASSISTANTS_QUERY_KEY });
      queryClient.setQueryData<LinkedAssistant[]>(ASSISTANTS_QUERY_KEY, (assistants) =>
        assistants?.filter((assistant) => assistant.id !== id),
      );
      showToast({ message: `${name} no longer has access` });
    },
    onError: () => showToast({ message: `Couldn’t revoke ${name}. Try again.`, isError: true }),
  });

  return { revoke: mutate, isRevoking: isPending };
}
