import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import {
  isEnduranceType,
  isSetInProgress,
  listPendingEntries,
  type PlayerState,
  type SetEntry,
} from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { describeSets } from '../../workouts';
import { describeInterval, getStepExercise } from '../describeEntry';

interface NextStepRowProps {
  state: PlayerState;
  entry: SetEntry;
}

/** While a timer runs, the set that it leads to. Otherwise the first set of another step. */
function findNextEntry({ state, entry }: NextStepRowProps): SetEntry | undefined {
  if (state.timer?.phase === 'rest') return entry;
  const otherEntries = listPendingEntries(state).filter(({ set }) => set !== entry.set);
  return state.timer ? otherEntries[0] : otherEntries.find(({ step }) => step !== entry.step);
}

function describeNextStep(
  { state, entry }: NextStepRowProps,
  catalog: ExerciseCatalog,
  formatter: Formatter,
): { name: string; detail?: string } {
  const nextEntry = findNextEntry({ state, entry });
  if (!nextEntry) return { name: 'Finish' };
  if (isSetInProgress(state) && entry.step.restSec > 0) {
    return { name: 'Rest', detail: formatter.formatStopwatch(entry.step.restSec) };
  }

  const { step, set } = nextEntry;
  if (step.kind === 'rest') {
    return { name: 'Rest', detail: formatter.formatStopwatch(set.durationSec ?? 0) };
  }
  const exercise = getStepExercise(step, catalog);
  return {
    name: isEnduranceType(state.type) ? describeInterval(step, exercise) : exercise.name,
    detail: describeSets(state.timer ? [set] : step.sets, exercise, formatter),
  };
}

export function NextStepRow(props: NextStepRowProps): ReactNode {
  const { name, detail } = describeNextStep(props, useExercises(), useFormatter());
  return (
    <Row accessible gap="sm" style={styles.row}>
      <Text variant="footnote" color="textTertiary">
        Next
      </Text>
      <Text variant="footnoteStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="footnote" color="textSecondary" numberOfLines={1}>
        {detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs }, name: { flex: 1 } });
