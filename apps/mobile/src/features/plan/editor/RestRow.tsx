import { createSets, MAX_REST_SEC } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/list/ListRow';
import { useFormatter } from '../../../formatting/FormatterContext';
import { NumberStepper } from './NumberStepper';
import type { EditedStepProps } from './useStepsEditor';

const REST_INCREMENT_SEC = 15;

/** Edits the duration of a rest step, or the rest after each set of any other step. */
export function RestRow({ step, editor }: EditedStepProps): ReactNode {
  const { formatStopwatch } = useFormatter();
  const isRestStep = step.kind === 'rest';
  const restSec = isRestStep ? (step.sets[0]?.durationSec ?? 0) : step.restSec;

  function changeRest(durationSec: number): void {
    if (isRestStep)
      editor.updateStep(step, { sets: createSets(step.sets.length, { durationSec }) });
    else editor.updateStep(step, { restSec: durationSec });
  }

  return (
    <ListRow
      title={isRestStep ? 'Duration' : 'Rest after a set'}
      trailing={
        <NumberStepper
          valueName="rest"
          value={restSec}
          valueText={restSec === 0 ? 'None' : formatStopwatch(restSec)}
          increment={REST_INCREMENT_SEC}
          range={{ min: isRestStep ? REST_INCREMENT_SEC : 0, max: MAX_REST_SEC }}
          onChange={changeRest}
        />
      }
    />
  );
}
