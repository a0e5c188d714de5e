import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { HealthGrant, HealthReadType } from '../../services/HealthServices';
import { useServices } from '../../services/ServicesContext';
import { DataTypeCard } from './DataTypeCard';
import { READ_DATA_TYPES, WRITTEN_DATA_TYPES } from './healthDataTypes';
import { useHealthSync } from './useHealthSync';

function GrantLabel({ grant }: { grant: HealthGrant }): ReactNode {
  if (grant === 'granted') return <Badge icon={Check} label="On" />;
  return (
    <Text variant="footnote" color="textSecondary">
      {grant === 'denied' ? 'Off' : 'No data'}
    </Text>
  );
}

/** Lists what is read and written, each with its grant while the store is connected. */
export function AccessSections(): ReactNode {
  const { healthStore } = useServices();
  const { access, readableFeeds, historyBatchId } = useStore(useHealthSync().state);

  /** Where the store hides a grant, only the records of a completed import reveal it. */
  function renderReadGrant(type: HealthReadType): ReactNode {
    if (!access) return null;
    if (access.read[type] !== 'unknown') return <GrantLabel grant={access.read[type]} />;
    if (type === 'heartRate' || historyBatchId !== null) return null;
    return <GrantLabel grant={readableFeeds.includes(type) ? 'granted' : 'unknown'} />;
  }

  return (
    <>
      <SectionHeader title="Added to your log" />
      <DataTypeCard dataTypes={READ_DATA_TYPES} renderTrailing={renderReadGrant} />
      <SectionHeader title={`Saved to ${healthStore.name}`} />
      <DataTypeCard
        dataTypes={WRITTEN_DATA_TYPES}
        renderTrailing={(entity) => access && <GrantLabel grant={access.write[entity]} />}
      />
    </>
  );
}
