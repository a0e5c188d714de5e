import { useNavigation } from '@react-navigation/native';
import { getCategoryKey, type PersonalRecord } from '@workout-meal-log/domain/records';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ListCardItem } from '../../../components/list/ListCard';
import { ListScreen } from '../../../components/screen/ListScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { describeRecordSubject, RECORD_METRIC_LABELS } from '../../records';
import { formatRecordDate } from '../formatRecordDate';
import { RecordRow } from '../RecordRow';
import { useRecords } from '../useRecords';
import { listRecordItems, type RecordListItem } from './recordSections';

export function RecordsScreen(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const catalog = useExercises();
  const items = listRecordItems(useRecords(), catalog);

  function openRecord({ exerciseId, workoutId }: PersonalRecord): void {
    if (exerciseId === null) navigation.navigate('WorkoutDetail', { workoutId });
    else navigation.navigate('ExerciseDetail', { exerciseId });
  }

  function renderItem({ record, type, isFirst, isLast }: RecordListItem): ReactElement {
    return (
      <Column gap="cardGap" style={isLast && styles.lastItem}>
        {isFirst && <SectionHeader title={WORKOUT_TYPE_LABELS[type]} />}
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          <RecordRow
            record={record}
            title={describeRecordSubject(record, catalog.getExercise)}
            subtitle={`${RECORD_METRIC_LABELS[record.metric]} · ${formatRecordDate(record, formatter)}`}
            onPress={() => openRecord(record)}
          />
        </ListCardItem>
      </Column>
    );
  }

  return (
    <ListScreen
      header={<NavigationBar title="Records" />}
      data={items}
      keyExtractor={({ record }) => getCategoryKey(record)}
      renderItem={({ item }) => renderItem(item)}
      emptyState={
        <EmptyState
          icon={Trophy}
          tone="record"
          title="No records yet"
          message="Your heaviest, fastest, farthest and longest appear here after a workout."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ lastItem: { paddingBottom: spacing.cardGap } });
