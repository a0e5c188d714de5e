import { isSetInProgress, type PlayerState, type SetEntry } from '@workout-meal-log/domain/player';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../../components/largeText';
import { Screen } from '../../../components/screen/Screen';
import { ExerciseAnimation } from '../../exerciseAnimation';
import { useExercises } from '../../exercises';
import { getStepExercise } from '../describeEntry';
import { PlayerControls } from '../footer/PlayerControls';
import { ExerciseHeading } from '../screen/ExerciseHeading';
import { MuteButton } from '../screen/PlayerButtons';
import { PlayerHeader } from '../screen/PlayerHeader';
import { TimerRing } from './TimerRing';

const MIN_ANIMATION_HEIGHT = 112;
const MAX_ANIMATION_HEIGHT = 204;
// The system bars, header, heading, ring and footer, at the default text size.
const FIXED_CONTENT_HEIGHT = 600;

export function HoldView({ state, entry }: { state: PlayerState; entry: SetEntry }): ReactNode {
  const exercise = getStepExercise(entry.step, useExercises());
  const freeHeight = useWindowDimensions().height - FIXED_CONTENT_HEIGHT;
  const maxHeight = useIsLargeText() ? MIN_ANIMATION_HEIGHT : MAX_ANIMATION_HEIGHT;
  const isHold = exercise.category === 'hold' || exercise.category === 'yoga';
  return (
    <Screen header={<PlayerHeader state={state} />} footer={<PlayerControls state={state} />}>
      <ExerciseAnimation
        exercise={exercise}
        isHolding={isSetInProgress(state)}
        height={clamp(freeHeight, MIN_ANIMATION_HEIGHT, maxHeight)}
      />
      <ExerciseHeading
        state={state}
        entry={entry}
        trailing={<MuteButton isMuted={state.isMuted} />}
      />
      <TimerRing state={state} label={isHold ? 'Hold' : 'Go'} />
    </Screen>
  );
}
