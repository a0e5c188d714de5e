import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../formatting/FormatterContext';
import { size } from '../../../theme/tokens';
import { formatRecordValue, RECORD_METRIC_LABELS } from '../../records';
import type { ExerciseHistory } from './useExerciseHistory';

interface RecordBadgeProps {
  exerciseId: string;
  history: ExerciseHistory;
}

/** Opens the history and records of the exercise. */
export function RecordBadge({ exerciseId, history }: RecordBadgeProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { record, isRecordBeaten } = history;
  if (!record) return null;

  const label = isRecordBeaten
    ? `${RECORD_METRIC_LABELS[record.metric]} yet`
    : `Best ${formatRecordValue(record, formatter)}`;
  return (
    <Touchable
      aria-label={`${label}, show history`}
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
      style={styles.button}
    >
      <Badge icon={Trophy} tone={isRecordBeaten ? 'record' : 'neutral'} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.minTouchTarget, justifyContent: 'center' },
});
