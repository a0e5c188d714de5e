import {
  getCurrentEntry,
  type PlayerState,
  type PlayerStep,
} from '@workout-meal-log/domain/player';
import { type ReactNode, useState } from 'react';

import { Column } from '../../../components/Stack';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { StepActions } from './StepActions';
import { StepCard } from './StepCard';

interface StepListProps {
  state: PlayerState;
  /** Called after a tap or a swap has made a step current. */
  onSelect?: () => void;
}

export function StepList({ state, onSelect }: StepListProps): ReactNode {
  const dispatch = usePlayerDispatch();
  const currentStepId = getCurrentEntry(state)?.step.id ?? null;
  const [expandedStepId, setExpandedStepId] = useState(currentStepId);

  function selectStep({ sets }: PlayerStep): void {
    const set = sets.find(({ status }) => status === 'pending') ?? sets.at(-1);
    if (set) dispatch({ type: 'selectSet', setId: set.id });
    onSelect?.();
  }

  return (
    <Column>
      {state.steps.map((step, index) => (
        <StepCard
          key={step.id}
          step={step}
          workoutType={state.type}
          isCurrent={step.id === currentStepId}
          isLinkedToPrevious={state.steps[index - 1]?.isLinkedToNext ?? false}
          isLinkedToNext={step.isLinkedToNext && index < state.steps.length - 1}
          onPress={() => selectStep(step)}
          onToggleActions={() => setExpandedStepId(step.id === expandedStepId ? null : step.id)}
        >
          {step.id === expandedStepId && (
            <StepActions
              step={step}
              isFirst={index === 0}
              isLast={index === state.steps.length - 1}
              onSwap={step.id === currentStepId ? onSelect : undefined}
            />
          )}
        </StepCard>
      ))}
    </Column>
  );
}
