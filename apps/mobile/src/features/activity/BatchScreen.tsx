import type { StaticScreenProps } from '@react-navigation/native';
import { toLocalDateTime } from '@workout-meal-log/domain/dates';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../account/AccountContext';
import { useLogAction } from '../../account/useCommit';
import { useLogQuery } from '../../account/useLogQuery';
import { usePagedLogQuery } from '../../account/usePagedLogQuery';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListScreen } from '../../components/screen/ListScreen';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { readBatchChanges } from '../../database/changeLog';
import { redoChanges } from '../../database/undoChanges';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { type ChangeItem, readBatchSummary, readChangePage } from './activityQueries';
import { ChangeRow } from './ChangeRow';
import { describeChange } from './descriptions/describeChange';
import { DifferenceTable } from './DifferenceTable';
import { useDescriptionContext } from './useDescriptionContext';
import { isUndoOffered, useUndo } from './useUndo';

function ChangeCard({ change, isUndone, onUndo }: ChangeItem & { onUndo?: () => void }): ReactNode {
  const description = describeChange(change, useDescriptionContext());
  return (
    <Card style={styles.card}>
      <ChangeRow
        change={change}
        description={{ ...description, summary: '' }}
        isUndone={isUndone}
        onUndo={onUndo}
      />
      <DifferenceTable operation={change.operation} differences={description.differences} />
    </Card>
  );
}

function RedoButton({ batchId }: { batchId: string }): ReactNode {
  const { log } = useAccount();
  const runLogAction = useLogAction();
  const closeScreen = useCloseScreen();

  function redoBatch(): void {
    runLogAction(() => {
      if (!redoChanges(log, readBatchChanges(log.database, batchId))) {
        return { message: 'This was changed again, so it can’t be redone', isError: true };
      }
      closeScreen();
      return { message: 'Redone' };
    });
  }

  return <Button variant="secondary" icon={Redo2} label="Redo" onPress={redoBatch} />;
}

/** The before and after of every change in one batch. */
export function BatchScreen({ route }: StaticScreenProps<{ batchId: string }>): ReactNode {
  const { batchId } = route.params;
  const { timeZone, formatRelativeDate } = useFormatter();
  const { undoChange, undoBatch, blockedUndoPrompt } = useUndo();
  const batch = useLogQuery({
    key: ['batch', batchId],
    dependsOn: ['changes'],
    read: (database) => readBatchSummary(database, batchId),
  });
  const { items: storedItems, loadNextPage } = usePagedLogQuery({
    key: ['batchChanges', batchId],
    dependsOn: ['changes'],
    readPage: (database, page) => readChangePage(database, batchId, page),
  });

  const items = batch?.isMove
    ? [{ change: batch.mainChange, isUndone: batch.isUndone }]
    : storedItems;
  const date = batch && toLocalDateTime(batch.mainChange.createdAt, timeZone).date;
  const canUndo = batch !== null && isUndoOffered(batch.mainChange);
  const hasSeveralChanges = items.length > 1;
  const undoButton = canUndo && (
    <Button
      icon={Undo2}
      label={hasSeveralChanges ? 'Undo all' : 'Undo this change'}
      onPress={() => undoBatch(batchId)}
    />
  );

  return (
    <>
      <ListScreen
        header={
          <NavigationBar
            title={hasSeveralChanges ? 'Changes' : 'Change'}
            subtitle={date ? formatRelativeDate(date) : undefined}
          />
        }
        footer={batch?.isUndone ? <RedoButton batchId={batchId} /> : undoButton}
        data={items}
        keyExtractor={({ change }) => change.id}
        onEndReached={loadNextPage}
        renderItem={({ item }) => (
          <ChangeCard
            {...item}
            onUndo={canUndo && hasSeveralChanges ? () => undoChange(item.change) : undefined}
          />
        )}
      />
      {blockedUndoPrompt}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, marginBottom: spacing.cardGap } });
