import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { useEffect, useState } from 'react';

import { useFormatter } from '../../../formatting/FormatterContext';

interface DateSelection {
  /** `undefined` while the tab shows today. */
  pastDate: LocalDate | undefined;
  selectDate: (date: LocalDate) => void;
}

/** A press on the tab or a new day returns to today, so that food is not backdated by mistake. */
export function usePastDate(): DateSelection {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const { today } = useFormatter();
  const [selection, setSelection] = useState<{ date: LocalDate; selectedOn: LocalDate } | null>(
    null,
  );

  useEffect(() => navigation.addListener('tabPress', () => setSelection(null)), [navigation]);

  return {
    pastDate: selection?.selectedOn === today ? selection.date : undefined,
    selectDate: (date) => setSelection(date === today ? null : { date, selectedOn: today }),
  };
}
