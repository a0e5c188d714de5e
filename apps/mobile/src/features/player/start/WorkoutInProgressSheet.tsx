import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { hasAnythingToLog, type StartRequest } from '@workout-meal-log/domain/player';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet, SheetMessage } from '../../../components/sheet/Sheet';
import { useShowToast } from '../../../components/toast/ToastContext';
import { usePlayerWrite } from '../hooks/usePlayerDispatch';
import { usePlayerState } from '../hooks/usePlayerState';
import { discardWorkout, finishWorkout } from '../store/endWorkout';
import { useCloseWhenEndedOnWatch } from '../watch/useCloseWhenEndedOnWatch';
import { useOpenPlayer, useStartWorkout } from './useStartWorkout';

type WorkoutInProgressSheetProps = StaticScreenProps<{ request: StartRequest }>;

export function WorkoutInProgressSheet({ route }: WorkoutInProgressSheetProps): ReactNode {
  const { request } = route.params;
  const navigation = useNavigation();
  // The sheet keeps showing the replaced workout while it closes.
  const [state] = useState(usePlayerState());
  const closeSheet = useCloseScreen();
  const runWrite = usePlayerWrite();
  const openPlayer = useOpenPlayer();
  const startWorkout = useStartWorkout();
  const showToast = useShowToast();
  useCloseWhenEndedOnWatch();
  if (!state) return null;

  const { title } = state;

  function discardAndStart(): void {
    if (runWrite(discardWorkout)) startWorkout(request);
    else closeSheet();
  }

  function finishAndStart(): void {
    // After the first of two quick taps, the new workout is in progress.
    if (!navigation.isFocused()) return;
    if (!runWrite((log) => finishWorkout(log, { routineUpdate: 'weights' }))) {
      closeSheet();
      return;
    }
    showToast({ message: `“${title}” saved` });
    startWorkout(request);
  }

  return (
    <Sheet
      title="A workout is in progress"
      onClose={closeSheet}
      footer={
        <>
          <Button variant="destructive" label="Discard it and start" onPress={discardAndStart} />
          {hasAnythingToLog(state) && (
            <Button variant="secondary" label="Save it and start" onPress={finishAndStart} />
          )}
          <Button variant="training" label="Resume workout" onPress={openPlayer} />
        </>
      }
    >
      <SheetMessage>
        “{title}” has to end before you start “{request.title}”.
      </SheetMessage>
    </Sheet>
  );
}
