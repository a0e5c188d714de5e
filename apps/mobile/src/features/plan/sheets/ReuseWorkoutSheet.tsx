import type { StaticScreenProps } from '@react-navigation/native';
import { createTemplateFromWorkout, type WorkoutTemplate } from '@workout-meal-log/domain/plans';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useRow } from '../../../account/useLogQuery';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { List } from '../../../components/list/ListCard';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useStartWorkout } from '../../player';
import { DayPicker } from '../calendar/DayPicker';
import { describeTemplate } from '../describePlan';
import { useTemplateActions } from '../useTemplateActions';
import { ActionRow } from './ActionRow';

function ReuseActions({ template }: { template: WorkoutTemplate }): ReactNode {
  const formatter = useFormatter();
  const startWorkout = useStartWorkout();
  const { planTemplate, saveAsRoutine, commitError } = useTemplateActions(useCloseScreen());
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <>
      {isPickingDate ? (
        <DayPicker onSelect={(date) => planTemplate(template, { date, routineId: null })} />
      ) : (
        <View>
          <List>
            <ActionRow
              icon={Play}
              tone="training"
              title="Repeat now"
              subtitle={describeTemplate(template, formatter)}
              onPress={() => startWorkout(template)}
            />
            <ActionRow
              icon={CalendarDays}
              title="Plan again"
              subtitle="Choose a day for it"
              hasChevron
              onPress={() => setIsPickingDate(true)}
            />
            <ActionRow
              icon={Bookmark}
              title="Save as routine"
              subtitle="Start or plan it any time"
              onPress={() => saveAsRoutine(template)}
            />
          </List>
        </View>
      )}
      <ErrorMessage message={commitError} />
    </>
  );
}

export function ReuseWorkoutSheet({ route }: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const closeSheet = useCloseScreen();
  const workout = useRow('workout', route.params.workoutId);
  return (
    <Sheet title={workout?.title ?? 'Workout'} onClose={closeSheet}>
      {workout ? (
        <ReuseActions template={createTemplateFromWorkout(workout)} />
      ) : (
        <ErrorMessage message="This workout was deleted. You can restore it from the activity log." />
      )}
    </Sheet>
  );
}
