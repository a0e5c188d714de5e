import { getCategoryKey, type NewRecord } from '@workout-meal-log/domain/records';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useExercises } from '../../exercises';
import { describeRecordCategory, formatRecordValue } from '../../records';

export function FurtherRecords({ records }: { records: NewRecord[] }): ReactNode {
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  return (
    <ListCard>
      {records.map((record) => (
        <ListRow
          key={getCategoryKey(record)}
          leading={<Icon glyph={Trophy} color="record" />}
          title={describeRecordCategory(record, getExercise)}
          value={formatRecordValue(record, formatter)}
        />
      ))}
    </ListCard>
  );
}
