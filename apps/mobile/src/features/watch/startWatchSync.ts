// SCAFFOLD
import { noop } from 'es-toolkit';

import type { Account } from '../../account/Account';
import type { AppServices } from '../../services/AppServices';

export function startWatchSync(_account: Account, _services: AppServices): () => void {
  return noop;
}
