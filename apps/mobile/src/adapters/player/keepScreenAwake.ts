import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { reportError } from '../reportError';

const TAG = 'player';

export function keepScreenAwake(): () => void {
  activateKeepAwakeAsync(TAG).catch(reportError);
  return () => void deactivateKeepAwake(TAG).catch(reportError);
}
