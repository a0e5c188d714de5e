import type { ImportBatch } from '@workout-meal-log/domain/importBatches';
import FileDown from 'lucide-react-native/icons/file-down';

import type { DescriptionContext, RowDescription } from './RowDescription';

export function describeImportBatch(
  { fileName, rowCount }: ImportBatch,
  { formatNumber }: DescriptionContext,
): RowDescription {
  return {
    icon: FileDown,
    tone: 'neutral',
    name: 'file',
    summary: fileName,
    fields: { Name: fileName, Rows: formatNumber(rowCount) },
  };
}
