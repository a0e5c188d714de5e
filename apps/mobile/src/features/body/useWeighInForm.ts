import { zodResolver } from '@hookform/resolvers/zod';
import { draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import { countDaysBetween, moveByDays, moveToDate } from '@workout-meal-log/domain/dates';
import { type Control, useForm } from 'react-hook-form';

import { useCommit } from '../../account/useCommit';
import { useEditedRow } from '../../account/useLogQuery';
import type { FormActionsProps } from '../../components/form/FormActions';
import { useFormatter } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';
import {
  createWeighInInput,
  createWeighInSchema,
  type WeighInInput,
  type WeighInValues,
} from './weighInForm';

export type WeighInControl = Control<WeighInInput, unknown, WeighInValues>;

interface WeighInForm {
  control: WeighInControl;
  isNew: boolean;
  actions: FormActionsProps;
}

/** Edits the weigh-in `metricId`, or a new one. Calls `onDone` after a successful write. */
export function useWeighInForm(metricId: string | undefined, onDone: () => void): WeighInForm {
  const { clock } = useServices();
  const { units, today, timeZone } = useFormatter();
  const { commit, commitError } = useCommit();
  const { rowId, initialRow } = useEditedRow('bodyMetric', metricId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createWeighInSchema(initialRow, units)),
    defaultValues: createWeighInInput(initialRow, units, today),
  });

  function saveWeighIn(values: WeighInValues): void {
    const measuredAt = initialRow
      ? moveByDays(initialRow.measuredAt, countDaysBetween(initialRow.date, values.date), timeZone)
      : moveToDate(clock.getNow(), values.date, timeZone);
    const metric = { ...values, id: rowId, measuredAt, source: initialRow?.source ?? 'app' };
    const drafts = [draftSave('bodyMetric', initialRow, metric)];
    if (commit(drafts, { confirmation: 'Weigh-in saved' })) onDone();
  }

  function deleteWeighIn(): void {
    if (!initialRow) return;
    const drafts = [draftDelete('bodyMetric', initialRow)];
    if (commit(drafts, { confirmation: 'Weigh-in deleted' })) onDone();
  }

  return {
    control,
    isNew: initialRow === null,
    actions: {
      onSave: handleSubmit(saveWeighIn),
      onDelete: initialRow ? deleteWeighIn : undefined,
      errorMessage: commitError,
    },
  };
}
