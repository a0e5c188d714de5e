import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { ErrorMessage } from '../../../components/ErrorMessage';
import type { NoticeName } from './selectNotice';

type Notice = { icon: LucideIcon; title: string; message: string } | { error: string };

const NOTICES: Record<NoticeName, Notice> = {
  offline: {
    icon: CloudOff,
    title: 'You’re offline.',
    message: 'Plans and prices need a connection.',
  },
  unavailable: {
    icon: Store,
    title: 'The store is unavailable.',
    message: 'Check that you are signed in to it and that purchases are allowed.',
  },
  pending: {
    icon: Clock,
    title: 'Waiting for approval.',
    message: 'Your plan starts as soon as the payment is approved.',
  },
  unconfirmed: {
    icon: Clock,
    title: 'Your purchase went through.',
    message: 'We couldn’t confirm it yet, and will try again when you return.',
  },
  cancelled: { icon: Info, title: 'Purchase cancelled.', message: 'You were not charged.' },
  nothingToRestore: {
    icon: Info,
    title: 'Nothing to restore.',
    message: 'The store account on this phone has no active plan.',
  },
  gracePeriod: {
    icon: CreditCard,
    title: 'Your last payment failed.',
    message: 'Update your payment method in the store to keep your plan.',
  },
  purchaseFailed: {
    error: 'The purchase did not go through. Check your payment method and try again.',
  },
  restoreFailed: { error: 'Your purchases could not be restored. Try again in a moment.' },
  rejected: {
    error:
      'This purchase is not valid for this account. Sign in to the account that you bought it with.',
  },
};

export function PaywallNotice({ name }: { name: NoticeName }): ReactNode {
  const notice = NOTICES[name];
  return 'error' in notice ? <ErrorMessage message={notice.error} /> : <Banner {...notice} />;
}
