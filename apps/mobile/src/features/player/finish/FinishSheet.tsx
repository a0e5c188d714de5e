import { zodResolver } from '@hookform/resolvers/zod';
import type { Routine } from '@workout-meal-log/domain/plans';
import {
  countSets,
  getTotalDistance,
  isEnduranceType,
  type PlayerState,
} from '@workout-meal-log/domain/player';
import { createOptionalNumberInputSchema, formatNumberInput } from '@workout-meal-log/domain/units';
import { DISTANCE_RANGE_M } from '@workout-meal-log/domain/workouts';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { FormNumberField } from '../../../components/form/FormFields';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { Text } from '../../../components/Text';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { WorkoutNotesField } from '../screen/WorkoutNotesField';
import type { FinishOptions } from '../store/endWorkout';

interface FinishSheetProps {
  state: PlayerState;
  changedRoutine: Routine | null;
  onFinish: (options: FinishOptions) => void;
  /** Also called before `onFinish`. */
  onClose: () => void;
}

function describeOpenPoints(
  { state, changedRoutine }: FinishSheetProps,
  { formatCount }: Formatter,
): string {
  const pendingCount = countSets(state, 'pending');
  const setNoun = isEnduranceType(state.type) ? 'step' : 'set';
  return compact([
    pendingCount > 0 &&
      `${formatCount(pendingCount, `remaining ${setNoun}`)} will be marked as skipped.`,
    changedRoutine && `This workout differs from your routine “${changedRoutine.title}”.`,
  ]).join(' ');
}

export function FinishSheet(props: FinishSheetProps): ReactNode {
  const { state, changedRoutine, onFinish, onClose } = props;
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
  const message = describeOpenPoints(props, formatter);

  function createSubmitHandler(updatesRoutine: boolean): () => Promise<void> {
    return handleSubmit(({ distance }) => {
      onClose();
      // GPS keeps recording while the sheet is open, so an unchanged distance is out of date.
      onFinish({ updatesRoutine, manualDistanceM: distance === initialValue ? null : distance });
    });
  }

  return (
    <ModalSheet
      title="Finish this workout?"
      onClose={onClose}
      footer={
        <>
          {changedRoutine && (
            <Button
              variant="secondary"
              label="Finish and update routine"
              onPress={createSubmitHandler(true)}
            />
          )}
          <Button variant="training" label="Finish and save" onPress={createSubmitHandler(false)} />
        </>
      }
    >
      {message !== '' && (
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
      )}
      {isEnduranceType(state.type) && (
        <FormNumberField control={control} name="distance" label="Distance" unit={unit} />
      )}
      <WorkoutNotesField value={state.notes} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
