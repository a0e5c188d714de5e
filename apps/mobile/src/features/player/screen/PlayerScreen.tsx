import {
  getCurrentEntry,
  isEnduranceType,
  isSetInProgress,
  isTimedStep,
} from '@workout-meal-log/domain/player';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { usePlayerState } from '../hooks/usePlayerState';
import { SetTableView } from '../strength/SetTableView';
import { EnduranceView } from '../timed/EnduranceView';
import { HoldView } from '../timed/HoldView';
import { useCloseWhenEndedOnWatch } from '../watch/useCloseWhenEndedOnWatch';
import { AllSetsDoneView } from './AllSetsDoneView';
import { EmptyWorkoutView } from './EmptyWorkoutView';

export function PlayerScreen(): ReactNode {
  const { keepScreenAwake } = useServices();
  const state = usePlayerState();
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);
  useCloseWhenEndedOnWatch();

  // The workout has ended, and this screen is closing.
  if (!state) return null;

  const entry = getCurrentEntry(state);
  if (isEnduranceType(state.type) && (!entry || isTimedStep(state, entry.step))) {
    return <EnduranceView state={state} />;
  }
  if (state.steps.length === 0) return <EmptyWorkoutView state={state} />;
  if (!entry) return <AllSetsDoneView state={state} />;
  if (isSetInProgress(state)) return <HoldView state={state} entry={entry} />;
  return <SetTableView state={state} entry={entry} />;
}
