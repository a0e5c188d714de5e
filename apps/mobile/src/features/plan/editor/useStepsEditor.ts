import type { Exercise } from '@workout-meal-log/domain/exercises';
import {
  createDefaultStep,
  createRestStep,
  DEFAULT_REST_SEC,
  MAX_STEP_COUNT,
  moveLinkedStep,
  removeLinkedStep,
  setRoundCount,
  setStepLink,
  type Step,
  trimUnlinkedRests,
} from '@workout-meal-log/domain/plans';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useShowToast } from '../../../components/toast/ToastContext';
import { appendSteps, type KeyedStep, type TemplateControl } from './templateForm';

/** The first exercise of a strength workout changes its type when it has one of these categories. */
const TYPE_DEFINING_CATEGORIES: WorkoutType[] = ['run', 'ride', 'yoga'];

export interface StepsEditor {
  type: WorkoutType;
  steps: KeyedStep[];
  expandedKey: number | null;
  getErrorMessage: (step: KeyedStep) => string | undefined;
  toggleStep: (step: KeyedStep) => void;
  addExercises: (exercises: [Exercise, ...Exercise[]]) => void;
  addRest: () => void;
  updateStep: (step: KeyedStep, values: Partial<Step>) => void;
  moveStep: (step: KeyedStep, direction: 1 | -1) => void;
  linkStep: (step: KeyedStep, isLinkedToNext: boolean) => void;
  removeStep: (step: KeyedStep) => void;
  setRounds: (group: KeyedStep[], roundCount: number) => void;
}

export interface EditedStepProps {
  step: KeyedStep;
  editor: StepsEditor;
}

export function useStepsEditor(control: TemplateControl): StepsEditor {
  const showToast = useShowToast();
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { field, formState } = useController({ control, name: 'steps' });
  const { value: steps, onChange: setSteps } = field;
  const stepErrors = formState.errors.steps;
  const [expandedKey, setExpandedKey] = useState<number | null>(null);

  function addSteps(addedSteps: Step[]): void {
    const allSteps = appendSteps(steps, addedSteps);
    if (allSteps.length > MAX_STEP_COUNT) {
      showToast({ message: `A workout can have up to ${MAX_STEP_COUNT} steps`, isError: true });
      return;
    }
    setSteps(allSteps);
    setExpandedKey(allSteps[steps.length]?.key ?? null);
  }

  function addExercises(exercises: [Exercise, ...Exercise[]]): void {
    const [{ category }] = exercises;
    const hasDefaultType = steps.length === 0 && type === 'strength';
    if (hasDefaultType && TYPE_DEFINING_CATEGORIES.includes(category)) setType(category);
    addSteps(exercises.map(createDefaultStep));
  }

  function getErrorMessage(step: KeyedStep): string | undefined {
    const errors = stepErrors?.[steps.indexOf(step)];
    return errors?.sets?.message ?? errors?.notes?.message;
  }

  return {
    type,
    steps,
    expandedKey,
    getErrorMessage,
    toggleStep: ({ key }) => setExpandedKey(key === expandedKey ? null : key),
    addExercises,
    addRest: () => addSteps([createRestStep(DEFAULT_REST_SEC)]),
    updateStep: (step, values) =>
      setSteps(steps.map((other) => (other === step ? { ...step, ...values } : other))),
    moveStep: (step, direction) => setSteps(moveLinkedStep(steps, steps.indexOf(step), direction)),
    linkStep: (step, isLinked) => setSteps(setStepLink(steps, steps.indexOf(step), isLinked)),
    removeStep: (step) => setSteps(trimUnlinkedRests(removeLinkedStep(steps, steps.indexOf(step)))),
    setRounds: (group, roundCount) => setSteps(setRoundCount(steps, group, roundCount)),
  };
}
