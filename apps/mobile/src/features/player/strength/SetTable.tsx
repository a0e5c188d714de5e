import type { Exercise } from '@workout-meal-log/domain/exercises';
import { findMatchingSet, type SetEntry } from '@workout-meal-log/domain/player';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../../components/largeText';
import { useFormatter } from '../../../formatting/FormatterContext';
import { size, spacing } from '../../../theme/tokens';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { describeSet, listSetColumns, SetTableHeader } from '../../workouts';
import { SetRow } from './SetRow';
import type { ExerciseHistory } from './useExerciseHistory';

// Makes room for the RPE column.
const NARROW_COLUMN_SCALE = 0.8;

interface SetTableProps {
  /** The current set. */
  entry: SetEntry;
  exercise: Exercise;
  history: ExerciseHistory;
  isRpeVisible: boolean;
}

export function SetTable({ entry, exercise, history, isRpeVisible }: SetTableProps): ReactNode {
  const formatter = useFormatter();
  const narrowScale = NARROW_COLUMN_SCALE * clamp(useFontScale(), 1, COMPACT_FONT_SCALE);
  const { step } = entry;
  // A plan may count an exercise in another measure than the catalog does.
  const measure = step.kind === 'rest' ? exercise.measure : step.kind;
  const columns = listSetColumns({ ...exercise, measure }, formatter, step.sets).map((column) => ({
    ...column,
    width: isRpeVisible ? column.width * narrowScale : column.width,
  }));

  function describePreviousSet(setIndex: number): string {
    const previousSet = findMatchingSet(step.sets, setIndex, history.previousSets);
    return previousSet ? describeSet(previousSet, exercise, formatter) : '–';
  }

  return (
    <View>
      <View style={isRpeVisible && styles.headerBeforeCheckbox}>
        <SetTableHeader
          columns={columns}
          detailTitle="Previous"
          trailingTitle={isRpeVisible ? 'RPE' : undefined}
        />
      </View>
      {step.sets.map((set, setIndex) => (
        <SetRow
          key={set.id}
          entry={{ step, set, setIndex }}
          columns={columns}
          previousText={describePreviousSet(setIndex)}
          isCurrent={set === entry.set}
          isRecord={history.recordSetIndexes.includes(setIndex)}
          isRpeVisible={isRpeVisible}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headerBeforeCheckbox: { paddingRight: size.minTouchTarget + spacing.xs },
});
