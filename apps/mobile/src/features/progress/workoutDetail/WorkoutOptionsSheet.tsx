import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Workout } from '@workout-meal-log/domain/workouts';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../../account/AccountContext';
import { useCommit } from '../../../account/useCommit';
import { useRow } from '../../../account/useLogQuery';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { draftWorkoutDeletion } from '../../../database/workoutDrafts';

/** This sheet and the workout's screen below it. */
const WORKOUT_SCREEN_COUNT = 2;

function WorkoutOptions({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  const { database } = useAccount().log;
  const { commit, commitError } = useCommit();

  function replaceSheet(routeName: keyof ReactNavigation.RootParamList): void {
    navigation.dispatch(StackActions.replace(routeName, { workoutId: workout.id }));
  }

  function deleteWorkout(): void {
    const drafts = draftWorkoutDeletion(database, workout);
    const isDeleted = commit(drafts, { confirmation: 'Workout deleted' });
    if (isDeleted && navigation.isFocused()) {
      navigation.dispatch(StackActions.pop(WORKOUT_SCREEN_COUNT));
    }
  }

  return (
    <View>
      <List>
        <ListRow
          title="Edit workout"
          leading={<Icon glyph={Pencil} color="textSecondary" />}
          onPress={() => replaceSheet('LogWorkout')}
        />
        <ListRow
          title="Repeat or save as routine"
          leading={<Icon glyph={Repeat} color="textSecondary" />}
          onPress={() => replaceSheet('ReuseWorkout')}
        />
        <ListRow
          title="Delete workout"
          titleColor="danger"
          leading={<Icon glyph={Trash2} color="danger" />}
          hasChevron={false}
          onPress={deleteWorkout}
        />
      </List>
      <ErrorMessage message={commitError} />
    </View>
  );
}

/** A route, not a `MenuSheet`: iOS cannot present the next sheet while a modal is being dismissed. */
export function WorkoutOptionsSheet({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const closeSheet = useCloseScreen();
  const workout = useRow('workout', route.params.workoutId);
  return (
    <Sheet title={workout?.title ?? 'This workout was deleted'} onClose={closeSheet}>
      {workout && <WorkoutOptions workout={workout} />}
    </Sheet>
  );
}
