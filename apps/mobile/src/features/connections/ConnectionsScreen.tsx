import type { ReactNode } from 'react';

import { ListCard } from '../../components/list/ListCard';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { AssistantSection } from '../assistant';
import { GarminConnectionRow } from '../garmin';
import { HealthConnectionRow } from '../health';
import { WatchConnectionRow } from '../watch';

export function ConnectionsScreen(): ReactNode {
  return (
    <Screen header={<NavigationBar title="Connections" />}>
      <SectionHeader title="Health and devices" />
      <ListCard>
        <HealthConnectionRow />
        <WatchConnectionRow />
        <GarminConnectionRow />
      </ListCard>
      <AssistantSection />
    </Screen>
  );
}
