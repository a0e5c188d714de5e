import { invariant } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { motion } from '../../theme/tokens';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Replaces the check mark. */
  icon?: LucideIcon;
  onUndo?: () => void;
}

type ShowToast = (toast: Toast) => void;

export const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Holds the current toast. The focused screen displays it above its own footer. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), motion.durationMs.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  invariant(showToast, 'useShowToast must be called below ToastProvider');
  return showToast;
}
