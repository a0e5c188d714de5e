import type { Workout } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateButton } from '../../../components/form/DateButton';
import { Input } from '../../../components/form/TextField';
import { TimeButton } from '../../../components/form/TimeButton';
import { CompactText } from '../../../components/largeText';
import { ListCard } from '../../../components/list/ListCard';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { size } from '../../../theme/tokens';
import { DurationField } from './DurationField';
import { FieldRow } from './FieldRow';
import type { WorkoutControl } from './useWorkoutForm';
import { DEFAULT_TITLES, getOptionalFields } from './workoutForm';

function TitleField({
  control,
  placeholder,
}: {
  control: WorkoutControl;
  placeholder: string;
}): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'title' });
  return (
    <FieldRow label="Activity" errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label="Activity"
        variant="bodyStrong"
        placeholder={placeholder}
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
    </FieldRow>
  );
}

function StartField({ control }: { control: WorkoutControl }): ReactNode {
  const date = useController({ control, name: 'date' }).field;
  const time = useController({ control, name: 'time' }).field;
  return (
    <FieldRow label="Start">
      <Row gap="sm" justify="flex-end" style={styles.buttons}>
        <CompactText>
          <DateButton value={date.value} onChange={date.onChange} />
          <TimeButton label="Start time" value={time.value} onChange={time.onChange} />
        </CompactText>
      </Row>
    </FieldRow>
  );
}

function DistanceField({ control }: { control: WorkoutControl }): ReactNode {
  const { units } = useFormatter();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'distance' });
  return (
    <FieldRow label="Distance" errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label="Distance"
        variant="bodyStrong"
        inputMode="decimal"
        placeholder="0"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <Text color="textSecondary">{units.distance.symbol}</Text>
    </FieldRow>
  );
}

interface DetailFieldsProps {
  control: WorkoutControl;
  initialWorkout: Workout;
}

export function DetailFields({ control, initialWorkout }: DetailFieldsProps): ReactNode {
  const [type, seconds, distance] = useWatch({ control, name: ['type', 'seconds', 'distance'] });
  const { hasSeconds, hasDistance } = getOptionalFields(
    { type, seconds, distance },
    initialWorkout,
  );
  return (
    <ListCard>
      <TitleField control={control} placeholder={DEFAULT_TITLES[type]} />
      <StartField control={control} />
      <DurationField control={control} hasSeconds={hasSeconds} />
      {hasDistance && <DistanceField control={control} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // The buttons wrap before the label does.
  buttons: { flexWrap: 'wrap', maxWidth: '82%' },
  // With large text, this basis moves the input below its label.
  input: { flexGrow: 1, flexBasis: '30%', minHeight: size.minTouchTarget, textAlign: 'right' },
});
