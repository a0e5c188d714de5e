import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { listStarterRoutines, type Routine } from '@workout-meal-log/domain/plans';
import { difference } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { DateButton } from '../../../components/form/DateButton';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { useRecentRoutines, useRoutines } from '../routines/useRoutines';
import { useTemplateActions } from '../useTemplateActions';
import { TemplateChoices } from './TemplateChoices';

export function PlanWorkoutSheet({ route }: StaticScreenProps<{ date: LocalDate }>): ReactNode {
  const navigation = useNavigation();
  const closeSheet = useCloseScreen();
  const routines = useRoutines();
  const recentRoutines = useRecentRoutines(routines);
  const { planTemplate, commitError } = useTemplateActions(closeSheet);
  const [date, setDate] = useState(route.params.date);

  function planRoutine(routine: Routine): void {
    planTemplate(routine, { date, routineId: routine.id });
  }

  function openEditor(): void {
    closeSheet();
    navigation.navigate('EditPlannedWorkout', { date });
  }

  return (
    <Sheet
      title="Add to plan"
      onClose={closeSheet}
      trailing={<DateButton value={date} onChange={setDate} allowsFuture />}
      footer={
        <>
          <ErrorMessage message={commitError} />
          <Button label="Build a new workout" onPress={openEditor} />
        </>
      }
    >
      <TemplateChoices
        title="Recent"
        templates={recentRoutines}
        actionIcon={Plus}
        onSelect={planRoutine}
      />
      <TemplateChoices
        title="Your routines"
        templates={difference(routines, recentRoutines)}
        actionIcon={Plus}
        onSelect={planRoutine}
      />
      <TemplateChoices
        title="Starter routines"
        templates={difference(listStarterRoutines(routines), recentRoutines)}
        actionIcon={Plus}
        onSelect={planRoutine}
      />
    </Sheet>
  );
}
