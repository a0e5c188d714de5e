import { useNavigation } from '@react-navigation/native';
import type { ImportSummary } from '@workout-meal-log/domain/import';
import Check from 'lucide-react-native/icons/check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { formatDateRange } from '../../formatting/formatDateRange';
import { useFormatter } from '../../formatting/FormatterContext';
import { joinDetails } from '../../formatting/joinDetails';
import { useColors } from '../../theme/useColors';
import { ImportBatchRow, type ImportBatchSummary, useBatchSummary, useUndo } from '../activity';
import { formatEntryCount } from './formatEntryCount';
import { ImportStep } from './ImportStep';
import { RingMessage } from './RingMessage';

const CHECK_SIZE = 56;

interface OutcomeProps {
  summary: ImportSummary;
  status?: ImportBatchSummary['status'];
}

function Outcome({ summary, status }: OutcomeProps): ReactNode {
  const formatter = useFormatter();
  const colors = useColors();
  if (status === 'undone') {
    return (
      <EmptyState
        icon={Undo2}
        title="Import undone"
        message="Your log is as it was before the import."
      />
    );
  }
  if (status === 'partlyUndone') {
    return (
      <EmptyState
        icon={Undo2}
        title="Import partly undone"
        message="Some of its entries are still in your log. Tap the file to see which."
      />
    );
  }

  const countText = formatEntryCount(summary, formatter);
  const details = joinDetails([
    summary.setCount > 0 && formatter.formatCount(summary.setCount, 'set'),
    summary.dateRange && formatDateRange(summary.dateRange, formatter),
  ]);
  return (
    <RingMessage progress={1} title={`Imported ${countText}`} message={details}>
      <Check aria-hidden size={CHECK_SIZE} color={colors.textPrimary} />
    </RingMessage>
  );
}

interface ResultStepProps {
  batchId: string;
  summary: ImportSummary;
  onChooseFile: () => void;
}

export function ResultStep({ batchId, summary, onChooseFile }: ResultStepProps): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { undoBatch, undoSheet } = useUndo({
    onUndone: () => AccessibilityInfo.announceForAccessibility('Undone'),
  });
  const importBatch = useBatchSummary(batchId)?.importBatch;
  const status = importBatch?.status;

  return (
    <ImportStep
      footer={
        <>
          {(status === 'applied' || status === 'partlyUndone') && (
            <Button
              variant="secondary"
              icon={Undo2}
              label="Undo import"
              onPress={() => undoBatch(batchId)}
            />
          )}
          <Button label="Done" onPress={closeScreen} />
        </>
      }
    >
      <Outcome summary={summary} status={status} />
      <ListCard>
        {importBatch && (
          <ImportBatchRow
            importBatch={importBatch}
            onPress={() => navigation.navigate('ActivityBatch', { batchId })}
          />
        )}
        <ListRow
          leading={<IconBadge icon={FilePlus} />}
          title="Import another file"
          subtitle="Only new entries are added"
          onPress={onChooseFile}
        />
      </ListCard>
      {undoSheet}
    </ImportStep>
  );
}
