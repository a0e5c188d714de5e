import { zodResolver } from '@hookform/resolvers/zod';
import { draftDelete } from '@workout-meal-log/domain/changes';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import {
  createManualNight,
  type SleepNight,
  type SleepTimes,
} from '@workout-meal-log/domain/sleep';
import { isEqual } from 'es-toolkit';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { useAccount } from '../../account/AccountContext';
import { useCommit } from '../../account/useCommit';
import { useEditedRow } from '../../account/useLogQuery';
import type { FormActionsProps } from '../../components/form/FormActions';
import { useFormatter } from '../../formatting/FormatterContext';
import { createSleepSchema, draftManualNight, getClockTimes } from './sleepForm';
import { useLatestNight, useNight } from './useNight';

export type SleepEntryParams = {
  /** The night to edit. */
  nightId?: string;
  /** The wake date of a new night. Defaults to today. */
  date?: LocalDate;
};

interface SleepForm {
  control: Control<SleepTimes>;
  /** The night that the fields describe. */
  night: SleepNight;
  /** The night that `night` replaces or hides when it is saved. */
  replacedNight: SleepNight | null;
  actions: FormActionsProps;
}

/** Calls `onDone` after a successful write. A new night starts with the times of the latest one. */
export function useSleepForm({ nightId, date }: SleepEntryParams, onDone: () => void): SleepForm {
  const { database } = useAccount().log;
  const { today, timeZone } = useFormatter();
  const { commit, commitError } = useCommit();
  const { initialRow } = useEditedRow('sleepNight', nightId);
  const latestNight = useLatestNight();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSleepSchema(initialRow, timeZone)),
    defaultValues: {
      ...getClockTimes(initialRow ?? latestNight, timeZone),
      wakeDate: initialRow?.date ?? date ?? today,
    },
  });
  const [wakeDate, bedtime, wakeTime] = useWatch({
    control,
    name: ['wakeDate', 'bedtime', 'wakeTime'],
  });
  const currentNight = useNight(wakeDate);

  // An unchanged form keeps the stages and the exact instants of the stored night.
  const night =
    !formState.isDirty && initialRow
      ? initialRow
      : createManualNight({ wakeDate, bedtime, wakeTime }, timeZone, initialRow);

  function saveNight(): void {
    const drafts = night === initialRow ? [] : draftManualNight(database, initialRow, night);
    if (commit(drafts, { confirmation: 'Sleep saved' })) onDone();
  }

  function deleteNight(): void {
    if (!initialRow) return;
    const drafts = [draftDelete('sleepNight', initialRow)];
    if (commit(drafts, { confirmation: 'Sleep deleted' })) onDone();
  }

  const isEditingCurrentNight = currentNight?.id === night.id && night.id === initialRow?.id;
  return {
    control,
    night,
    replacedNight: isEditingCurrentNight || isEqual(currentNight, night) ? null : currentNight,
    actions: {
      onSave: handleSubmit(saveNight),
      onDelete: initialRow ? deleteNight : undefined,
      errorMessage: formState.errors.wakeTime?.message ?? commitError,
    },
  };
}
