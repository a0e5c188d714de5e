import { listExerciseSteps, type PlayerState } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';

import { ProgressBar } from '../../../components/progress/ProgressBar';
import { Column, Row } from '../../../components/Stack';

// With more bars, the gaps would take most of the width.
const MAX_SEPARATED_BAR_COUNT = 30;

/** One bar for each exercise. Decorative: the heading states the position. */
export function StepProgress({ state }: { state: PlayerState }): ReactNode {
  const steps = listExerciseSteps(state);
  return (
    <Row aria-hidden gap={steps.length <= MAX_SEPARATED_BAR_COUNT ? 'xs' : undefined}>
      {steps.map(({ id, sets }) => (
        <Column key={id} flex={1}>
          <ProgressBar
            color="training"
            height={4}
            progress={sets.filter(({ status }) => status !== 'pending').length / sets.length}
          />
        </Column>
      ))}
    </Row>
  );
}
