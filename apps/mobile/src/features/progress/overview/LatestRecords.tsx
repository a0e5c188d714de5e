import { useNavigation } from '@react-navigation/native';
import { getCategoryKey, type PersonalRecord } from '@workout-meal-log/domain/records';
import { uniq, uniqBy } from 'es-toolkit';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader, CardPair } from '../../../components/Card';
import { Metric } from '../../../components/Metric';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { describeRecordSubject, formatRecordValue, RECORD_METRIC_LABELS } from '../../records';
import { formatRecordDate } from '../formatRecordDate';
import { useRecords } from '../useRecords';

const CARD_COUNT = 2;

function RecordCard({ record }: { record: PersonalRecord }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  return (
    <Card
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: record.workoutId })}
      style={styles.card}
    >
      <CardHeader
        icon={Trophy}
        tone="record"
        title={RECORD_METRIC_LABELS[record.metric]}
        detail={formatRecordDate(record, formatter)}
      />
      <Metric style={styles.value}>{formatRecordValue(record, formatter)}</Metric>
      <Text variant="footnote" color="textSecondary">
        {describeRecordSubject(record, getExercise)}
      </Text>
    </Card>
  );
}

export function LatestRecords(): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  if (records.length === 0) return null;

  // One run sets several records at once, so records of different workout types come first.
  const variedRecords = uniqBy(records, ({ workoutType }) => workoutType);
  const latestRecords = uniq([...variedRecords, ...records]).slice(0, CARD_COUNT);
  return (
    <>
      <SectionHeader
        title="Records"
        trailing={
          <TextButton
            label="See all"
            accessibilityLabel="See all records"
            onPress={() => navigation.navigate('Records')}
          />
        }
      />
      <CardPair>
        {latestRecords.map((record) => (
          <RecordCard key={getCategoryKey(record)} record={record} />
        ))}
      </CardPair>
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, value: { marginTop: spacing.xs } });
