import { groupLinkedSteps } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../formatting/FormatterContext';
import { describeTemplate } from '../describePlan';
import { AddStepButtons } from './AddStepButtons';
import { StepGroupCard } from './StepGroupCard';
import type { TemplateControl } from './templateForm';
import { useStepsEditor } from './useStepsEditor';

export function StepsField({ control }: { control: TemplateControl }): ReactNode {
  const formatter = useFormatter();
  const editor = useStepsEditor(control);
  const { type, steps } = editor;
  const hasSteps = steps.length > 0;
  return (
    <>
      <SectionHeader
        title="Steps"
        detail={hasSteps ? describeTemplate({ type, steps }, formatter) : undefined}
      />
      {groupLinkedSteps(steps).map((group) => (
        <StepGroupCard key={group[0]?.key} group={group} editor={editor} />
      ))}
      {!hasSteps && (
        <Card>
          <EmptyState
            title="No steps yet"
            message="Add an exercise, then set its reps, time or distance."
          />
        </Card>
      )}
      <AddStepButtons type={type} onAddExercises={editor.addExercises} onAddRest={editor.addRest} />
    </>
  );
}
