import type { StaticScreenProps } from '@react-navigation/native';
import { toLocalDateTime } from '@workout-meal-log/domain/dates';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../account/AccountContext';
import { usePagedLogQuery } from '../../account/usePagedLogQuery';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListScreen } from '../../components/screen/ListScreen';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { readChange, type StoredChange } from '../../database/changeLog';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { type ChangeItem, readChangePage } from './changeQueries';
import { ChangeRow } from './ChangeRow';
import { describeChange } from './descriptions/describeChange';
import { DifferenceTable } from './DifferenceTable';
import { ImportBatchRow } from './ImportBatchRow';
import { useBatchSummary } from './useBatches';
import { useDescriptionContext } from './useDescriptionContext';
import { isUndoOffered, useUndo } from './useUndo';

interface ChangeCardProps {
  change: StoredChange;
  isUndone: boolean;
  onUndo?: (change: StoredChange) => void;
}

function ChangeCard({ change, isUndone, onUndo }: ChangeCardProps): ReactNode {
  const description = describeChange(change, useDescriptionContext());
  return (
    <Card style={styles.card}>
      <ChangeRow
        change={change}
        description={{ ...description, summary: '' }}
        isUndone={isUndone}
        onUndo={onUndo && (() => onUndo(change))}
      />
      <DifferenceTable operation={change.operation} differences={description.differences} />
    </Card>
  );
}

/** Reads outside the query cache, so that only the changes on screen are in memory. */
function StoredChangeCard({
  changeId,
  ...props
}: ChangeItem & Pick<ChangeCardProps, 'onUndo'>): ReactNode {
  const { database } = useAccount().log;
  const change = useMemo(() => readChange(database, changeId), [database, changeId]);
  return change && <ChangeCard {...props} change={change} />;
}

/** The before and after of every change in one batch. */
export function BatchScreen({ route }: StaticScreenProps<{ batchId: string }>): ReactNode {
  const { batchId } = route.params;
  const { timeZone, formatRelativeDate } = useFormatter();
  const { undoChange, undoBatch, redoBatch, undoSheet } = useUndo();
  const closeScreen = useCloseScreen();
  const batch = useBatchSummary(batchId);
  const { items: storedItems, loadNextPage } = usePagedLogQuery({
    key: ['batchChanges', batchId],
    dependsOn: ['changes'],
    readPage: (database, page) => readChangePage(database, batchId, page),
  });

  const items = batch?.isMove ? storedItems.slice(0, 1) : storedItems;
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
  const redoButton = (
    <Button
      variant="secondary"
      icon={Redo2}
      label="Redo"
      onPress={() => redoBatch(batchId, closeScreen)}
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
        footer={batch?.isUndone ? redoButton : undoButton}
        ListHeaderComponent={
          batch?.importBatch && (
            <Card style={styles.card}>
              <ImportBatchRow importBatch={batch.importBatch} />
            </Card>
          )
        }
        data={items}
        keyExtractor={({ changeId }) => changeId}
        onEndReached={loadNextPage}
        renderItem={({ item }) =>
          batch?.isMove ? (
            <ChangeCard change={batch.mainChange} isUndone={batch.isUndone} />
          ) : (
            <StoredChangeCard
              {...item}
              onUndo={canUndo && hasSeveralChanges ? undoChange : undefined}
            />
          )
        }
      />
      {undoSheet}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, marginBottom: spacing.cardGap } });
