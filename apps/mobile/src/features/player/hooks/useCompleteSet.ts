import type { SetEntry } from '@workout-meal-log/domain/player';
import { Keyboard } from 'react-native';

import { useShowToast } from '../../../components/toast/ToastContext';
import { useServices } from '../../../services/ServicesContext';
import { useAnnounceRecord } from './useAnnounceRecord';
import { usePlayerDispatch } from './usePlayerDispatch';

export function useCompleteSet(): (entry: SetEntry) => void {
  const { playHaptic } = useServices();
  const dispatch = usePlayerDispatch();
  const showToast = useShowToast();
  const announceRecord = useAnnounceRecord();

  return function completeSet({ step, set, setIndex }) {
    if (step.kind === 'reps' && set.reps === null) {
      playHaptic('error');
      showToast({ message: `Enter the reps of set ${setIndex + 1}`, isError: true });
      return;
    }
    Keyboard.dismiss();
    playHaptic('mediumImpact');
    dispatch({ type: 'completeSet', setId: set.id });
    announceRecord(set.id);
  };
}
