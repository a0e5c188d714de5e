import type { StaticScreenProps } from '@react-navigation/native';
import type { PaidTier } from '@workout-meal-log/domain/api';
import { type ReactNode, useState } from 'react';

import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { ScreenIntro } from '../../../components/screen/ScreenIntro';
import { TierOption } from './TierOption';

const LISTED_TIERS: PaidTier[] = ['coach', 'connect'];

/** `tier` is the lowest tier with the feature that the user asked for. */
type PaywallScreenProps = StaticScreenProps<{ tier?: PaidTier } | undefined>;

export function PaywallScreen({ route }: PaywallScreenProps): ReactNode {
  const [selectedTier, setSelectedTier] = useState(route.params?.tier ?? 'coach');
  return (
    <Screen header={<NavigationBar dismissIcon="close" />}>
      <ScreenIntro
        title="Add a coach to your log"
        message="Logging, history, records and health sync stay free."
      />
      {LISTED_TIERS.map((tier) => (
        <TierOption
          key={tier}
          tier={tier}
          isSelected={tier === selectedTier}
          onPress={() => setSelectedTier(tier)}
        />
      ))}
    </Screen>
  );
}
