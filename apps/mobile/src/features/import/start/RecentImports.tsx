import { useNavigation } from '@react-navigation/native';
import { toLocalDateTime } from '@workout-meal-log/domain/dates';
import type { ReactNode } from 'react';

import { ListCard } from '../../../components/list/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../formatting/FormatterContext';
import { ImportBatchRow, useRecentBatches } from '../../activity';

const MAX_IMPORT_COUNT = 3;

export function RecentImports(): ReactNode {
  const navigation = useNavigation();
  const { timeZone, formatRelativeDate } = useFormatter();
  const imports = useRecentBatches('import', MAX_IMPORT_COUNT).flatMap(
    ({ importBatch, mainChange: { batchId, createdAt } }) =>
      importBatch ? [{ importBatch, batchId, createdAt }] : [],
  );
  if (imports.length === 0) return null;

  return (
    <>
      <SectionHeader title="Recent imports" />
      <ListCard>
        {imports.map(({ importBatch, batchId, createdAt }) => (
          <ImportBatchRow
            key={batchId}
            importBatch={importBatch}
            detail={formatRelativeDate(toLocalDateTime(createdAt, timeZone).date)}
            onPress={() => navigation.navigate('ActivityBatch', { batchId })}
          />
        ))}
      </ListCard>
    </>
  );
}
