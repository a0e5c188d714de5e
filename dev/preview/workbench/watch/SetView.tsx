import { toDisplayValue, toStoredValue } from '@workout-meal-log/domain/units';
import type { WatchSet } from '@workout-meal-log/domain/watch';
import { LOAD_RANGE_KG, REPS_RANGE } from '@workout-meal-log/domain/workouts';
import { Column, Row } from '@workout-meal-log/mobile/src/components/Stack';
import { Touchable } from '@workout-meal-log/mobile/src/components/Touchable';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { StepViewProps } from './StepViewProps';
import {
  ActionButton,
  Caption,
  dispatchAction,
  DispatchButton,
  WATCH_COLORS,
  watchFormatter,
  WatchText,
} from './watchControls';

const FIELD_NAMES = ['weight', 'reps'] as const;

type FieldName = (typeof FIELD_NAMES)[number];
type SetViewProps = StepViewProps & { set: WatchSet };

interface Field {
  value: string;
  unitName: string;
  addSteps: (stepCount: number) => void;
}

function createFields({ set, units }: SetViewProps): Record<FieldName, Field> {
  return {
    weight: {
      value: set.weightKg === null ? '–' : watchFormatter.formatValue(set.weightKg, units.weight),
      unitName: units.weight.symbol,
      addSteps(stepCount) {
        const stepIndex = Math.round(
          toDisplayValue(set.weightKg ?? 0, units.weight) / units.weightStep,
        );
        const weightKg = toStoredValue((stepIndex + stepCount) * units.weightStep, units.weight);
        dispatchAction({
          type: 'editWeight',
          weightKg: clamp(weightKg, 0, LOAD_RANGE_KG.max) || null,
        });
      },
    },
    reps: {
      value: String(set.reps ?? '–'),
      unitName: 'reps',
      addSteps(stepCount) {
        dispatchAction({
          type: 'editReps',
          reps: clamp((set.reps ?? 0) + stepCount, 0, REPS_RANGE.max),
        });
      },
    },
  };
}

function ValueEditor({ field, onClose }: { field: Field; onClose: () => void }): ReactNode {
  return (
    <Column flex={1}>
      <Row flex={1} justify="space-between">
        <ActionButton label="−" variant="secondary" onPress={() => field.addSteps(-1)} />
        <Column align="center">
          <WatchText variant="metricMedium">{field.value}</WatchText>
          <Caption>{field.unitName}</Caption>
        </Column>
        <ActionButton label="+" variant="secondary" onPress={() => field.addSteps(1)} />
      </Row>
      <ActionButton label="Done" onPress={onClose} />
    </Column>
  );
}

function MainButton({
  workout,
  set,
  onEditReps,
}: SetViewProps & { onEditReps: () => void }): ReactNode {
  if (workout.progress.pausedAtMs !== null) return <DispatchButton label="Resume" type="play" />;
  if (set.status === 'done') return <DispatchButton label="Continue" type="skip" />;
  if (set.isTimed) return <DispatchButton label="Start timer" type="play" />;
  if (set.measure === 'reps' && set.reps === null)
    return <ActionButton label="Enter reps" onPress={onEditReps} />;
  return <DispatchButton label="Complete set" type="completeSet" />;
}

export function SetView(props: SetViewProps): ReactNode {
  const { set } = props;
  const [editedName, setEditedName] = useState<FieldName | null>(null);
  const fields = createFields(props);
  if (editedName)
    return <ValueEditor field={fields[editedName]} onClose={() => setEditedName(null)} />;

  return (
    <Column flex={1} justify="space-between">
      <Column>
        <WatchText variant="headline" numberOfLines={1}>
          {set.title}
        </WatchText>
        <Caption>{set.position}</Caption>
      </Column>
      {set.measure === 'reps' ? (
        <Row gap="xs">
          {FIELD_NAMES.map((name) => (
            <Touchable key={name} onPress={() => setEditedName(name)} style={styles.tile}>
              <WatchText variant="metric">{fields[name].value}</WatchText>
              <Caption>{fields[name].unitName}</Caption>
            </Touchable>
          ))}
        </Row>
      ) : (
        <WatchText variant="metricMedium" numberOfLines={2}>
          {set.target}
        </WatchText>
      )}
      <MainButton {...props} onEditReps={() => setEditedName('reps')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    height: 72,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: WATCH_COLORS.control,
  },
});
