import type { PlayerAction } from '@workout-meal-log/domain/player';

import { useAccount } from '../../../account/AccountContext';
import { describeWriteError } from '../../../account/useCommit';
import { useShowToast } from '../../../components/toast/ToastContext';
import type { Log } from '../../../database/Log';
import { useServices } from '../../../services/ServicesContext';
import { dispatchPlayerAction } from '../store/playerStore';

/** Returns a function that runs `write`. After a failure it shows a toast and returns `false`. */
export function usePlayerWrite(): (write: (log: Log) => void) => boolean {
  const { log } = useAccount();
  const { playHaptic, reportError } = useServices();
  const showToast = useShowToast();

  return function runWrite(write) {
    try {
      write(log);
      return true;
    } catch (error) {
      reportError(error);
      playHaptic('error');
      showToast({ message: describeWriteError(error), isError: true });
      return false;
    }
  };
}

export function usePlayerDispatch(): (action: PlayerAction) => void {
  const runWrite = usePlayerWrite();
  return (action) => void runWrite((log) => dispatchPlayerAction(log, action));
}
