import { findSetEntry, getCurrentEntry } from '@workout-meal-log/domain/player';
import Trophy from 'lucide-react-native/icons/trophy';

import { useAccount } from '../../../account/AccountContext';
import { useShowToast } from '../../../components/toast/ToastContext';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useExercises } from '../../exercises';
import { readExerciseBest } from '../../records';
import { getStepExercise } from '../describeEntry';
import { describeSetTarget } from '../describeSetTarget';
import { listRecordSets } from '../listRecordSets';
import { getPlayerStore } from '../store/playerStore';

/**
 * Returns a function that shows the trophy of a completed set in a toast, when the player has moved
 * on to another exercise and so no longer shows the set's row.
 */
export function useAnnounceRecord(): (setId: number) => void {
  const { database } = useAccount().log;
  const catalog = useExercises();
  const formatter = useFormatter();
  const showToast = useShowToast();

  return function announceRecord(setId) {
    const state = getPlayerStore(database).getState();
    const entry = state && findSetEntry(state, setId);
    if (!entry || getCurrentEntry(state)?.step === entry.step) return;

    const exercise = getStepExercise(entry.step, catalog);
    const recordSets = listRecordSets(
      entry.step,
      exercise,
      readExerciseBest(database, exercise.id),
    );
    if (!recordSets.some(({ setIndex }) => setIndex === entry.setIndex)) return;

    const set = { ...entry.set, ...entry.set.measured };
    const result = describeSetTarget({ ...entry, set }, exercise, formatter);
    showToast({ icon: Trophy, message: `${exercise.name} record: ${result}` });
  };
}
