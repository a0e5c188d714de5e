import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRow } from '../../../account/useLogQuery';
import { Button } from '../../../components/Button';
import { DeletedScreen } from '../../../components/screen/DeletedScreen';
import { Screen } from '../../../components/screen/Screen';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Column, Row } from '../../../components/Stack';
import { WorkoutAdjustment } from '../../proposals';
import { WorkoutResults } from './WorkoutResults';

export function WorkoutSummaryScreen({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const { workoutId } = route.params;
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const workout = useRow('workout', workoutId);

  if (!workout) return <DeletedScreen title="This workout was deleted" />;

  return (
    <Screen
      footer={
        <Row gap="sm">
          <Button
            variant="secondary"
            label="Details"
            onPress={() =>
              navigation.dispatch(StackActions.replace('WorkoutDetail', { workoutId }))
            }
          />
          <Column flex={1}>
            <Button label="Done" onPress={closeScreen} />
          </Column>
        </Row>
      }
    >
      <WorkoutResults workout={workout} />
      <WorkoutAdjustment workout={workout} />
    </Screen>
  );
}
