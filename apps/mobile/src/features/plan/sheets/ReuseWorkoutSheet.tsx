import type { StaticScreenProps } from '@react-navigation/native';
import { createTemplateFromWorkout } from '@workout-meal-log/domain/plans';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import { useRow } from '../../../account/useLogQuery';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { useTemplateActions } from '../useTemplateActions';
import { ActionRow } from './ActionRow';

export function ReuseWorkoutSheet({ route }: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const closeSheet = useCloseScreen();
  const workout = useRow('workout', route.params.workoutId);
  const { saveAsRoutine, commitError } = useTemplateActions(closeSheet);
  return (
    <Sheet title="Do it again" onClose={closeSheet}>
      {workout && (
        <ActionRow
          icon={Bookmark}
          title="Save as routine"
          onPress={() => saveAsRoutine(createTemplateFromWorkout(workout))}
        />
      )}
      <ErrorMessage message={commitError} />
    </Sheet>
  );
}
