import { zodResolver } from '@hookform/resolvers/zod';
import {
  countRemainingSets,
  getTotalDistance,
  isEnduranceType,
  listEditedSetIds,
  type PlayerState,
  type RoutineUpdate,
} from '@workout-meal-log/domain/player';
import { createOptionalNumberInputSchema, formatNumberInput } from '@workout-meal-log/domain/units';
import { DISTANCE_RANGE_M } from '@workout-meal-log/domain/workouts';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { FormNumberField } from '../../../components/form/FormFields';
import { ToggleRow } from '../../../components/form/ToggleRow';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { WorkoutNotesField } from '../screen/WorkoutNotesField';
import type { FinishOptions } from '../store/endWorkout';
import { FinishMessage } from './FinishMessage';
import { RoutineUpdateField } from './RoutineUpdateField';
import type { ChangedRoutine } from './useChangedRoutine';

interface FinishSheetProps {
  state: PlayerState;
  changedRoutine: ChangedRoutine | null;
  onFinish: (options: FinishOptions) => void;
  onClose: () => void;
}

export function FinishSheet({
  state,
  changedRoutine,
  onFinish,
  onClose,
}: FinishSheetProps): ReactNode {
  const formatter = useFormatter();
  const unit = formatter.units.distance;
  const [initialValue] = useState(() => getTotalDistance(state) || null);
  const distanceSchema = createOptionalNumberInputSchema({
    unit,
    range: DISTANCE_RANGE_M,
    initialValue,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ distance: distanceSchema })),
    defaultValues: { distance: formatNumberInput(initialValue, unit) },
  });
  const [completesEditedSets, setCompletesEditedSets] = useState(false);
  const [routineUpdate, setRoutineUpdate] = useState<RoutineUpdate>(
    changedRoutine?.updates.includes('weights') ? 'weights' : 'none',
  );
  const editedCount = listEditedSetIds(state).length;
  const skippedCount = countRemainingSets(state) - (completesEditedSets ? editedCount : 0);

  const submitForm = handleSubmit(({ distance }) =>
    onFinish({ routineUpdate, completesEditedSets, manualDistanceM: distance }),
  );

  return (
    <ModalSheet
      title="Finish this workout?"
      onClose={onClose}
      footer={<Button variant="training" label="Finish and save" onPress={submitForm} />}
    >
      <FinishMessage state={state} skippedCount={skippedCount} />
      {editedCount > 0 && (
        <View style={styles.toggle}>
          <ToggleRow
            title={`Count ${formatter.formatCount(editedCount, 'edited set')} as done`}
            isOn={completesEditedSets}
            onChange={setCompletesEditedSets}
          />
        </View>
      )}
      {isEnduranceType(state.type) && (
        <FormNumberField control={control} name="distance" label="Distance" unit={unit} />
      )}
      {changedRoutine && (
        <RoutineUpdateField
          routine={changedRoutine}
          value={routineUpdate}
          onChange={setRoutineUpdate}
        />
      )}
      <WorkoutNotesField value={state.notes} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ toggle: { paddingHorizontal: spacing.xs } });
