import { useNavigation } from '@react-navigation/native';
import { countSets, listExerciseSteps } from '@workout-meal-log/domain/player';
import { sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Column, Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { DiscardSheet } from '../finish/DiscardSheet';
import { usePlayerState } from '../hooks/usePlayerState';
import { MuteButton } from '../screen/PlayerButtons';
import { WorkoutNotesField } from '../screen/WorkoutNotesField';
import { AddExerciseButton } from './AddExerciseButton';
import { StepList } from './StepList';

export function PlayerOverviewScreen(): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { formatCount } = useFormatter();
  const state = usePlayerState();
  const [isDiscarding, setIsDiscarding] = useState(false);
  // The workout was discarded, and this screen is closing.
  if (!state) return null;

  const setCount = sumBy(listExerciseSteps(state), ({ sets }) => sets.length);
  const progress = `${countSets(state, 'done')} of ${formatCount(setCount, 'set')} done`;

  return (
    <Screen
      header={
        <NavigationBar
          title={state.title}
          subtitle={setCount > 0 ? progress : undefined}
          trailing={<MuteButton isMuted={state.isMuted} />}
        />
      }
      footer={
        <Row gap="sm">
          <Button variant="destructive" label="Discard" onPress={() => setIsDiscarding(true)} />
          <Column flex={1}>
            <AddExerciseButton state={state} />
          </Column>
        </Row>
      }
    >
      <StepList state={state} onSelect={closeScreen} />
      <WorkoutNotesField value={state.notes} />
      {isDiscarding && (
        <DiscardSheet
          state={state}
          onDiscarded={() => navigation.navigate('Tabs', undefined, { pop: true })}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
