import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { getCurrentEntry, type PlayerState } from '@workout-meal-log/domain/player';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/screen/Screen';
import { Column, Row } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { useExercises } from '../../exercises';
import { describeInterval, describeSetIndex, getStepExercise } from '../describeEntry';
import { PlayerControls } from '../footer/PlayerControls';
import { MuteButton, OverviewButton } from '../screen/PlayerButtons';
import { PlayerHeader } from '../screen/PlayerHeader';
import { EnduranceStats } from './EnduranceStats';
import { IntervalChart } from './IntervalChart';
import { LocationStatus } from './LocationStatus';
import { TimerRing } from './TimerRing';

function describeActivity(state: PlayerState, catalog: ExerciseCatalog): string {
  const entry = getCurrentEntry(state);
  if (!entry) return state.steps.length > 0 ? 'All steps done' : `Free ${state.type}`;

  const name = describeInterval(entry.step, getStepExercise(entry.step, catalog));
  return entry.step.sets.length > 1 ? `${name} · ${describeSetIndex(entry)}` : name;
}

export function EnduranceView({ state }: { state: PlayerState }): ReactNode {
  const { openSettings } = useServices();
  const catalog = useExercises();
  return (
    <Screen
      header={
        <PlayerHeader state={state}>
          {state.steps.length > 0 && <IntervalChart state={state} />}
        </PlayerHeader>
      }
      footer={<PlayerControls state={state} />}
    >
      {state.locationMode === 'unavailable' && (
        <Banner
          icon={MapPinOff}
          title="Location is off."
          message="Allow it for your route and pace, or enter the distance when you finish."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      <TimerRing state={state} label={describeActivity(state, catalog)} />
      <EnduranceStats state={state} />
      <Row gap="md">
        <MuteButton isMuted={state.isMuted} />
        <Column flex={1}>
          <LocationStatus state={state} />
        </Column>
        <OverviewButton />
      </Row>
    </Screen>
  );
}
