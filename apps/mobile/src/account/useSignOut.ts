import { useServices } from '../services/ServicesContext';
import { useAccountManager } from './AccountContext';

export function useSignOut(): () => void {
  const { signOut } = useAccountManager();
  const { reportError } = useServices();
  return () => void signOut().catch(reportError);
}
