import { useNavigation } from '@react-navigation/native';
import type { Workout } from '@workout-meal-log/domain/workouts';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { GarminAttribution } from '../../../components/GarminAttribution';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/list/ListRow';
import { useFormatter } from '../../../formatting/FormatterContext';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useNewRecords } from '../../progress';
import { describeWorkout } from '../../workouts';
import { DateLabel } from './DateLabel';

export function LoggedWorkoutRow({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const backgroundColor = useColors().actionTraining;
  const hasRecord = useNewRecords(workout.id).length > 0;

  return (
    <ListRow
      leading={<DateLabel date={workout.date} />}
      title={workout.title}
      subtitle={describeWorkout(workout, formatter)}
      trailing={
        <>
          {hasRecord && <Badge icon={Trophy} tone="record" label="Record" />}
          <View role="img" aria-label="Done" style={[styles.check, { backgroundColor }]}>
            <Icon glyph={Check} size="small" color="onActionTraining" />
          </View>
        </>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
    >
      <GarminAttribution workout={workout} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ check: { borderRadius: radius.full, padding: spacing.xs } });
