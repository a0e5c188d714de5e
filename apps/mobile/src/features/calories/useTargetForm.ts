import { zodResolver } from '@hookform/resolvers/zod';
import { draftSave } from '@workout-meal-log/domain/changes';
import { type Nutrients, pickNutrients } from '@workout-meal-log/domain/nutrition';
import { computeFormulaTarget, computeMacroSplit } from '@workout-meal-log/domain/targets';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '../../account/AccountContext';
import { useCommit } from '../../account/useCommit';
import { useProfile } from '../../account/useProfile';
import type { FormActionsProps } from '../../components/form/FormActions';
import { MACROS } from '../../components/macros';
import { createNutrientInput } from '../../formatting/nutrientInput';
import { draftTargetReplacement } from './draftTodayTarget';
import {
  createKcalSchema,
  createTargetSchema,
  type TargetInput,
  type TargetValues,
} from './targetForm';
import { readBaseTarget } from './targetQueries';
import { useDailyTarget } from './useDailyTarget';
import { useTargetInputs } from './useTargetInputs';

export type TargetControl = Control<TargetInput, unknown, TargetValues>;

interface TargetForm {
  methods: UseFormReturn<TargetInput, unknown, TargetValues>;
  suggestedKcal: number;
  applySuggestion: () => void;
  /** Also fits the macros to the calories, until the user has typed a macro. */
  changeKcal: (text: string) => void;
  actions: FormActionsProps;
}

/** Edits today's target and the target mode. Calls `onDone` after a successful write. */
export function useTargetForm(onDone: () => void): TargetForm {
  const { log } = useAccount();
  const { commit, commitError } = useCommit();
  const profile = useProfile();
  const inputs = useTargetInputs();
  const currentTarget = useDailyTarget(inputs.date);
  const suggestedTarget = computeFormulaTarget(inputs);
  // Saving compares with these, so untouched fields do not revert a change that arrived meanwhile.
  const [initialProfile] = useState(profile);
  const [initialNutrients] = useState(() => pickNutrients(currentTarget));
  const [fittedInput, setFittedInput] = useState(() => createNutrientInput(initialNutrients));
  const methods = useForm({
    resolver: zodResolver(createTargetSchema(profile.sex)),
    defaultValues: {
      ...createNutrientInput(initialNutrients),
      targetMode: initialProfile.targetMode,
    },
  });
  const { isSubmitted } = methods.formState;

  function setField(field: keyof Nutrients, text: string): void {
    methods.setValue(field, text, { shouldValidate: isSubmitted });
  }

  function setMacros(target: Nutrients): void {
    const input = createNutrientInput(target);
    for (const { field } of MACROS) setField(field, input[field]);
    setFittedInput(input);
  }

  function changeKcal(text: string): void {
    setField('kcal', text);
    const { data: kcal } = createKcalSchema(profile.sex).safeParse(text);
    const hasTypedMacro = MACROS.some(
      ({ field }) => methods.getValues(field) !== fittedInput[field],
    );
    if (kcal === undefined || hasTypedMacro) return;
    setMacros(computeMacroSplit(kcal, inputs.weightKg, readBaseTarget(log.database, inputs.date)));
  }

  function applySuggestion(): void {
    setField('kcal', createNutrientInput(suggestedTarget).kcal);
    setMacros(suggestedTarget);
  }

  function saveTarget({ targetMode, ...nutrients }: TargetValues): void {
    const drafts = [draftSave('profile', initialProfile, { ...initialProfile, targetMode })];
    if (!isEqual(nutrients, initialNutrients)) {
      const reason = isEqual(nutrients, suggestedTarget) ? 'formula' : 'manual';
      drafts.unshift(...draftTargetReplacement(log, nutrients, reason));
    }
    if (commit(drafts, { confirmation: 'Target saved' })) onDone();
  }

  return {
    methods,
    suggestedKcal: suggestedTarget.kcal,
    applySuggestion,
    changeKcal,
    actions: { onSave: methods.handleSubmit(saveTarget), errorMessage: commitError },
  };
}
