import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useShowToast } from '../../components/toast/ToastContext';
import { useServices } from '../../services/ServicesContext';

/** Runs an action that opens the system's health screens, and reports its failure in a toast. */
export function useHealthAction(action: () => Promise<void>): UseMutationResult<void, Error, void> {
  const { healthStore, reportError } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: action,
    networkMode: 'always',
    onError(error) {
      reportError(error);
      showToast({ message: `Couldn’t open ${healthStore.name}. Try again.`, isError: true });
    },
  });
}
