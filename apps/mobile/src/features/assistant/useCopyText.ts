import { useShowToast } from '../../components/toast/ToastContext';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that copies `text` and shows `confirmation`. */
export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const { copyText, playHaptic, reportError } = useServices();
  const showToast = useShowToast();

  return async (text, confirmation) => {
    try {
      await copyText(text);
      playHaptic('selection');
      showToast({ message: confirmation });
    } catch (error) {
      reportError(error);
      showToast({ message: 'Couldn’t copy. Type it instead.', isError: true });
    }
  };
}
