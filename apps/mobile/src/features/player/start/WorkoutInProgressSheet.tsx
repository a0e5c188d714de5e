import type { StaticScreenProps } from '@react-navigation/native';
import type { StartRequest } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet, SheetMessage } from '../../../components/sheet/Sheet';
import { usePlayerWrite } from '../hooks/usePlayerDispatch';
import { usePlayerState } from '../hooks/usePlayerState';
import { discardWorkout } from '../store/endWorkout';
import { useCloseWhenEndedOnWatch } from '../watch/useCloseWhenEndedOnWatch';
import { useOpenPlayer, useStartWorkout } from './useStartWorkout';

type WorkoutInProgressSheetProps = StaticScreenProps<{ request: StartRequest }>;

export function WorkoutInProgressSheet({ route }: WorkoutInProgressSheetProps): ReactNode {
  const { request } = route.params;
  const state = usePlayerState();
  const closeSheet = useCloseScreen();
  const runWrite = usePlayerWrite();
  const openPlayer = useOpenPlayer();
  const startWorkout = useStartWorkout();
  useCloseWhenEndedOnWatch();

  function replaceWorkout(): void {
    if (runWrite(discardWorkout)) startWorkout(request);
    else closeSheet();
  }

  return (
    <Sheet
      title="A workout is in progress"
      onClose={closeSheet}
      footer={
        <>
          <Button variant="destructive" label="Discard it and start" onPress={replaceWorkout} />
          <Button variant="training" label="Resume workout" onPress={openPlayer} />
        </>
      }
    >
      <SheetMessage>
        Finish “{state?.title}” before you start “{request.title}”. If you discard it, it won’t be
        saved.
      </SheetMessage>
    </Sheet>
  );
}
