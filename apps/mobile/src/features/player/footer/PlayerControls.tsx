import {
  getCurrentEntry,
  isAwaitingStart,
  isLocationNeeded,
  isTimedStep,
  type PlayerState,
  type SetEntry,
} from '@workout-meal-log/domain/player';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { FinishButton } from '../finish/FinishButton';
import { useCompleteSet } from '../hooks/useCompleteSet';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { NextStepRow } from './NextStepRow';

const PLAY_ICON = { icon: Play, isIconFilled: true };
const PAUSE_ICON = { icon: Pause, isIconFilled: true };

function useMainAction(state: PlayerState, entry: SetEntry | null): ComponentProps<typeof Button> {
  const dispatch = usePlayerDispatch();
  const completeSet = useCompleteSet();
  const playAction = { ...PLAY_ICON, onPress: () => dispatch({ type: 'play' }) };

  if (isAwaitingStart(state)) return { ...playAction, label: `Start ${state.type}` };
  if (state.pausedAtMs !== null) return { ...playAction, label: 'Resume' };
  if (entry?.set.status === 'done') {
    return { label: 'Continue', onPress: () => dispatch({ type: 'skipSet' }) };
  }
  if (entry && !isTimedStep(state, entry.step)) {
    return { icon: Check, label: 'Complete set', onPress: () => completeSet(entry) };
  }
  if (entry && !state.timer) return { ...playAction, label: 'Start timer' };
  return { ...PAUSE_ICON, label: 'Pause', onPress: () => dispatch({ type: 'pause' }) };
}

/** A timed set is completed by hand when it is paused, or when neither its timer nor GPS ends it. */
function canCompleteManually(state: PlayerState, { set }: SetEntry): boolean {
  if (state.timer?.phase !== 'work') return false;
  const endsByGps = isLocationNeeded(state) && Boolean(set.distanceM);
  return state.pausedAtMs !== null || (state.timer.endsAtMs === null && !endsByGps);
}

export function PlayerControls({ state }: { state: PlayerState }): ReactNode {
  const entry = getCurrentEntry(state);
  const dispatch = usePlayerDispatch();
  const completeSet = useCompleteSet();
  const mainAction = useMainAction(state, entry);
  const skipType = state.timer?.phase === 'rest' ? 'skipRest' : 'skipSet';

  // A run or a ride keeps recording after its last step.
  if (!entry && state.steps.length > 0) {
    return (
      <Row gap="sm">
        <Button variant="secondary" label={mainAction.label} onPress={mainAction.onPress} />
        <Column flex={1}>
          <FinishButton state={state} placement="footer" />
        </Column>
      </Row>
    );
  }

  return (
    <>
      {entry && <NextStepRow state={state} entry={entry} />}
      <Row gap="sm">
        {entry?.set.status === 'pending' && (
          <Button
            variant="secondary"
            label="Skip"
            onPress={() => dispatch({ type: skipType })}
            style={styles.skipButton}
          />
        )}
        {entry && canCompleteManually(state, entry) && (
          <IconButton
            size="large"
            icon={Check}
            accessibilityLabel="Complete step"
            onPress={() => completeSet(entry)}
          />
        )}
        <Button variant="training" style={styles.mainButton} {...mainAction} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ skipButton: { minWidth: 96 }, mainButton: { flex: 1 } });
