import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { useStartPlan } from '../planned/useStartPlan';
import { useRoutinePreview, useStartRoutine } from '../routines/useRoutines';
import { useTodayTraining } from '../today/useTodayTraining';
import { QuickStartButtons } from './QuickStartButtons';
import { TemplateChoices } from './TemplateChoices';

export function NewWorkoutSheet(): ReactNode {
  const navigation = useNavigation();
  const closeSheet = useCloseScreen();
  const startPlan = useStartPlan();
  const startRoutine = useStartRoutine();
  const { openPlans } = useTodayTraining();
  const routinePreview = useRoutinePreview();

  // On iOS, a screen that is pushed while a form sheet is open appears behind the sheet.
  function openScreen(routeName: 'LogWorkout' | 'Routines'): void {
    closeSheet();
    navigation.navigate(routeName);
  }

  return (
    <Sheet
      title="Start a workout"
      onClose={closeSheet}
      footer={
        <Button
          variant="secondary"
          label="Log a finished workout"
          onPress={() => openScreen('LogWorkout')}
        />
      }
    >
      <QuickStartButtons />
      <TemplateChoices
        title="Planned today"
        templates={openPlans}
        actionIcon={Play}
        onSelect={startPlan}
      />
      <TemplateChoices
        title={routinePreview.title}
        templates={routinePreview.routines}
        actionIcon={Play}
        onSelect={startRoutine}
        headerAction={{
          label: 'See all',
          accessibilityLabel: 'See all routines',
          onPress: () => openScreen('Routines'),
        }}
      />
    </Sheet>
  );
}
