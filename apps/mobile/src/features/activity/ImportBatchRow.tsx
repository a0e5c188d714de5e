import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/list/ListRow';
import { useFormatter } from '../../formatting/FormatterContext';
import { joinDetails } from '../../formatting/joinDetails';
import type { ImportBatchSummary } from './batchQueries';

const STATUS_LABELS: Record<ImportBatchSummary['status'], string> = {
  pending: 'Pending',
  applied: 'Imported',
  partlyUndone: 'Partly undone',
  undone: 'Undone',
};

interface ImportBatchRowProps {
  importBatch: ImportBatchSummary;
  /** Follows the row count. */
  detail?: string;
  onPress?: () => void;
}

/** The file and the status of an import. */
export function ImportBatchRow({ importBatch, detail, onPress }: ImportBatchRowProps): ReactNode {
  const { formatCount } = useFormatter();
  return (
    <ListRow
      leading={<IconBadge icon={FileSpreadsheet} />}
      title={importBatch.fileName}
      subtitle={joinDetails([formatCount(importBatch.rowCount, 'row'), detail])}
      trailing={<Badge label={STATUS_LABELS[importBatch.status]} />}
      onPress={onPress}
    />
  );
}
