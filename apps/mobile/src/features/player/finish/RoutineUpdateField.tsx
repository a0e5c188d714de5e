import type { RoutineUpdate } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { SectionFootnote } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import type { ChangedRoutine } from './useChangedRoutine';

const UPDATE_LABELS: Record<RoutineUpdate, string> = {
  none: 'Nothing',
  weights: 'Weights',
  all: 'Everything',
};

const UPDATE_DESCRIPTIONS: Record<RoutineUpdate, string> = {
  none: 'The routine stays as it is.',
  weights: 'Next time you start from today’s weights.',
  all: 'Next time you get today’s exercises, sets and reps.',
};

interface RoutineUpdateFieldProps {
  routine: ChangedRoutine;
  value: RoutineUpdate;
  onChange: (update: RoutineUpdate) => void;
}

export function RoutineUpdateField({
  routine,
  value,
  onChange,
}: RoutineUpdateFieldProps): ReactNode {
  const label = `Save to the routine “${routine.title}”`;
  return (
    <Column gap="sm">
      <Text variant="footnoteStrong" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <SegmentedControl
        accessibilityLabel={label}
        options={routine.updates}
        labels={UPDATE_LABELS}
        value={value}
        onChange={onChange}
      />
      <SectionFootnote>{UPDATE_DESCRIPTIONS[value]}</SectionFootnote>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
