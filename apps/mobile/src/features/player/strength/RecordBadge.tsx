import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { useFormatter } from '../../../formatting/FormatterContext';
import { formatRecordValue, RECORD_METRIC_LABELS } from '../../records';
import type { ExerciseHistory } from './useExerciseHistory';

export function RecordBadge({ record, isRecordBeaten }: ExerciseHistory): ReactNode {
  const formatter = useFormatter();
  if (!record) return null;
  if (isRecordBeaten) {
    return (
      <Badge icon={Trophy} tone="record" label={`${RECORD_METRIC_LABELS[record.metric]} yet`} />
    );
  }
  return <Badge icon={Trophy} label={`Best ${formatRecordValue(record, formatter)}`} />;
}
