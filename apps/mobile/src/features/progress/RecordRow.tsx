import type { PersonalRecord } from '@workout-meal-log/domain/records';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/list/ListRow';
import { Metric } from '../../components/Metric';
import { useFormatter } from '../../formatting/FormatterContext';
import { formatRecordValue } from '../records';

interface RecordRowProps {
  record: PersonalRecord;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

export function RecordRow({ record, ...rowProps }: RecordRowProps): ReactNode {
  const formatter = useFormatter();
  return (
    <ListRow
      {...rowProps}
      leading={<IconBadge icon={Trophy} tone="record" />}
      trailing={<Metric variant="metricSmall">{formatRecordValue(record, formatter)}</Metric>}
    />
  );
}
