import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LockedFeatureCard } from '../../components/LockedFeatureCard';

const OFFER_TEXTS = {
  title: 'Use Claude, ChatGPT or Grok',
  message: 'Let the assistant you already use plan your week, log meals and compare workouts.',
  actionLabel: 'Get Connect',
};

const RENEWAL_TEXTS = {
  title: 'Your subscription has ended',
  message: 'Linked assistants can’t read or change your log. Renew, and they work again.',
  actionLabel: 'Renew',
};

/** Only a subscriber can link, so a free user with assistants is a former subscriber. */
export function AssistantLockCard({ hasAssistants }: { hasAssistants: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <LockedFeatureCard
      {...(hasAssistants ? RENEWAL_TEXTS : OFFER_TEXTS)}
      onAction={() => navigation.navigate('Paywall', { tier: 'connect' })}
    />
  );
}
