import { isEnduranceType } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ToggleRow } from '../../../components/form/ToggleRow';
import { List } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { useStepExercise } from '../steps/useStepExercise';
import { EffortButton } from './EffortButton';
import { PaceInput } from './PaceInput';
import { RestRow } from './RestRow';
import { SpeedInput } from './SpeedInput';
import type { EditedStepProps } from './useStepsEditor';

function PaceRow({ step, editor }: EditedStepProps): ReactNode {
  const exercise = useStepExercise(step);
  const inputProps = {
    paceSecPerKm: step.paceSecPerKm,
    onChange: (paceSecPerKm: number | null) => editor.updateStep(step, { paceSecPerKm }),
  };
  if (!exercise) return null;
  if (editor.type === 'ride') {
    return <ListRow title="Speed" trailing={<SpeedInput {...inputProps} />} />;
  }
  return <ListRow title="Pace" trailing={<PaceInput exercise={exercise} {...inputProps} />} />;
}

/** Shows the options that suit the step, and any other that has a value. */
export function StepOptions({ step, editor }: EditedStepProps): ReactNode {
  const { type, steps, updateStep, linkStep } = editor;
  const isContinuous = step.kind === 'time' || step.kind === 'distance';
  const hasPace = step.paceSecPerKm !== null || (isContinuous && isEnduranceType(type));
  const hasEffort = step.effort !== null || hasPace || (isContinuous && type === 'other');

  return (
    <View>
      <List>
        {hasPace && <PaceRow step={step} editor={editor} />}
        {hasEffort && (
          <ListRow
            title="Effort"
            trailing={
              <EffortButton
                effort={step.effort}
                onChange={(effort) => updateStep(step, { effort })}
              />
            }
          />
        )}
        <RestRow step={step} editor={editor} />
        {isContinuous && (
          <ToggleRow
            title="3-2-1 count-in"
            isOn={step.countIn}
            onChange={(countIn) => updateStep(step, { countIn })}
          />
        )}
        {step !== steps.at(-1) && (
          <ToggleRow
            title={type === 'strength' ? 'Superset with next step' : 'Repeat with next step'}
            isOn={step.isLinkedToNext}
            onChange={(isLinked) => linkStep(step, isLinked)}
          />
        )}
      </List>
    </View>
  );
}
