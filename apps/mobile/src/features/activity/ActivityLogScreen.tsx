import type { Actor } from '@workout-meal-log/domain/changes';
import { type LocalDate, toLocalDateTime } from '@workout-meal-log/domain/dates';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedLogQuery } from '../../account/usePagedLogQuery';
import { EmptyState } from '../../components/EmptyState';
import { ListCardItem } from '../../components/list/ListCard';
import { ListScreen } from '../../components/screen/ListScreen';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { SyncStatusBanner } from '../syncStatus';
import { ActorFilterButton } from './ActorFilterButton';
import { ACTOR_FILTERS } from './actors';
import { BatchListItem } from './BatchListItem';
import { type BatchSummary, readBatchPage } from './batchQueries';
import { RejectedChanges } from './RejectedChanges';
import { useUndo } from './useUndo';

export function ActivityLogScreen(): ReactNode {
  const { timeZone, formatRelativeDate } = useFormatter();
  const { undoBatch, undoSheet } = useUndo();
  const [actor, setActor] = useState<Actor | null>(null);
  const { items: batches, loadNextPage } = usePagedLogQuery({
    key: ['batches', actor],
    dependsOn: ['changes'],
    readPage: (database, page) => readBatchPage(database, actor, page),
  });

  function getBatchDate({ mainChange }: BatchSummary): LocalDate {
    return toLocalDateTime(mainChange.createdAt, timeZone).date;
  }

  function renderBatch(batch: BatchSummary, index: number): ReactNode {
    const date = getBatchDate(batch);
    const previousBatch = batches[index - 1];
    const nextBatch = batches[index + 1];
    const isFirstOfDay = !previousBatch || getBatchDate(previousBatch) !== date;
    return (
      <>
        {isFirstOfDay && (
          <View style={styles.dayHeader}>
            <SectionHeader title={formatRelativeDate(date)} />
          </View>
        )}
        <ListCardItem
          isFirst={isFirstOfDay}
          isLast={!nextBatch || getBatchDate(nextBatch) !== date}
        >
          <BatchListItem batch={batch} onUndo={() => undoBatch(batch.mainChange.batchId)} />
        </ListCardItem>
      </>
    );
  }

  return (
    <>
      <ListScreen
        header={
          <NavigationBar
            title="Activity log"
            subtitle={actor ? ACTOR_FILTERS[actor].label : undefined}
            trailing={<ActorFilterButton value={actor} onChange={setActor} />}
          />
        }
        ListHeaderComponent={
          <Column gap="cardGap">
            <SyncStatusBanner />
            <RejectedChanges />
          </Column>
        }
        data={batches}
        keyExtractor={({ mainChange }) => mainChange.batchId}
        onEndReached={loadNextPage}
        renderItem={({ item, index }) => <View>{renderBatch(item, index)}</View>}
        emptyState={
          <EmptyState
            icon={History}
            title="No changes to show"
            message="Nothing has come from this source yet. Choose another one in the filter."
          />
        }
      />
      {undoSheet}
    </>
  );
}

const styles = StyleSheet.create({ dayHeader: { paddingVertical: spacing.md } });
