import type { ReactNode } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import type { HealthDataType } from './healthDataTypes';

interface DataTypeCardProps<Name> {
  dataTypes: HealthDataType<Name>[];
  renderTrailing?: (name: Name) => ReactNode;
}

export function DataTypeCard<Name extends string>({
  dataTypes,
  renderTrailing,
}: DataTypeCardProps<Name>): ReactNode {
  return (
    <ListCard>
      {dataTypes.map(({ name, icon, tone, title, subtitle }) => (
        <ListRow
          key={name}
          leading={<IconBadge icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          trailing={renderTrailing?.(name)}
        />
      ))}
    </ListCard>
  );
}
