import type { Exercise } from '@workout-meal-log/domain/exercises';
import { isEnduranceType } from '@workout-meal-log/domain/player';
import { findRecordSets, type NewRecord } from '@workout-meal-log/domain/records';
import { computePace } from '@workout-meal-log/domain/routes';
import type { SetLog } from '@workout-meal-log/domain/workouts';
import { compact } from 'es-toolkit';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Metric } from '../../components/Metric';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { type Formatter, useFormatter } from '../../formatting/FormatterContext';
import { getPaceDisplay } from '../../formatting/intensity';
import { joinDetails } from '../../formatting/joinDetails';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { describeSet, getSetMarker, SET_KIND_LABELS } from '../workouts';

const MARKER_WIDTH = 28;

/** `80 kg × 5 reps`: without column titles, a set needs its units. */
function describeSetWithUnits(set: SetLog, exercise: Exercise, formatter: Formatter): string {
  if (set.reps === null || !set.weightKg) return describeSet(set, exercise, formatter);
  const load = describeSet({ ...set, reps: null }, exercise, formatter);
  return `${load} × ${formatter.formatCount(set.reps, 'rep')}`;
}

function describePace(set: SetLog, { category }: Exercise, formatter: Formatter): string | null {
  const paceSecPerKm = computePace(set.durationSec ?? 0, set.distanceM);
  if (paceSecPerKm === null || !isEnduranceType(category)) return null;
  return getPaceDisplay(category, formatter).format(paceSecPerKm);
}

interface SetRowProps {
  set: SetLog;
  exercise: Exercise;
  marker: string;
  isRecord: boolean;
}

function SetRow({ set, exercise, marker, isRecord }: SetRowProps): ReactNode {
  const formatter = useFormatter();
  const values = describeSetWithUnits(set, exercise, formatter);
  const name = set.kind === 'normal' ? `Set ${marker}` : SET_KIND_LABELS[set.kind];
  const details = compact([
    set.done ? describePace(set, exercise, formatter) : 'Skipped',
    set.rpe !== null && `RPE ${set.rpe}`,
  ]);
  const label = compact([name, values, isRecord && 'record', ...details, set.notes]).join(', ');

  return (
    <Column accessible aria-label={label}>
      <Row style={styles.row}>
        <Text color="textTertiary" style={styles.marker}>
          {marker}
        </Text>
        <Row gap="sm" flex={1} style={styles.values}>
          <Metric variant="bodyStrong" color={set.done ? 'textPrimary' : 'textTertiary'}>
            {values}
          </Metric>
          {isRecord && <Badge icon={Trophy} tone="record" label="Record" />}
        </Row>
        <Text variant="footnote" color="textSecondary">
          {joinDetails(details)}
        </Text>
      </Row>
      {set.notes !== '' && (
        <Text variant="footnote" color="textSecondary" style={styles.notes}>
          {set.notes}
        </Text>
      )}
    </Column>
  );
}

interface SetListProps {
  exercise: Exercise;
  /** The sets of `exercise` in one workout. */
  sets: SetLog[];
  /** The records that this workout set. */
  newRecords: NewRecord[];
}

export function SetList({ exercise, sets, newRecords }: SetListProps): ReactNode {
  const borderColor = useColors().separator;
  const records = newRecords.filter(({ exerciseId }) => exerciseId === exercise.id);
  const recordSets = findRecordSets(sets, exercise, {
    heaviest: records.find(({ metric }) => metric === 'heaviest')?.previousValue ?? null,
    longest: records.find(({ metric }) => metric === 'longest')?.previousValue ?? null,
  });

  return (
    <Column style={[styles.list, { borderColor }]}>
      {sets.map((set, index) => (
        <SetRow
          key={index}
          set={set}
          exercise={exercise}
          marker={getSetMarker(sets, index)}
          isRecord={recordSets.some((recordSet) => recordSet.set === set)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: 1, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { minHeight: 30 },
  marker: { minWidth: MARKER_WIDTH, fontVariant: ['tabular-nums'] },
  values: { flexWrap: 'wrap' },
  notes: { marginLeft: MARKER_WIDTH, marginBottom: spacing.xs },
});
