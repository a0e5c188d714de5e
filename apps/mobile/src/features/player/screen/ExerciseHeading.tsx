import { groupLinkedSteps } from '@workout-meal-log/domain/plans';
import {
  listExerciseSteps,
  type PlayerState,
  type SetEntry,
} from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AdaptiveRow, Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../formatting/joinDetails';
import { NO_BREAK_SPACE } from '../../../formatting/quantityFormatter';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { describeSetPosition, getStepExercise } from '../describeEntry';
import { OverviewButton } from './PlayerButtons';

// A longer name needs the smaller style to fit beside the badge.
const MAX_TITLE_LENGTH = 16;

interface ExerciseHeadingProps {
  state: PlayerState;
  entry: SetEntry;
  /** A badge or a button beside the name. */
  trailing: ReactNode;
}

function describePosition(state: PlayerState, entry: SetEntry): string {
  const steps = listExerciseSteps(state);
  const stepNoun = state.type === 'yoga' ? 'Pose' : 'Exercise';
  const isInSuperset = groupLinkedSteps(steps).some(
    (group) => group.length > 1 && group.includes(entry.step),
  );
  return joinDetails([
    isInSuperset ? 'Superset' : `${stepNoun} ${steps.indexOf(entry.step) + 1} of ${steps.length}`,
    entry.step.sets.length > 1 && describeSetPosition(entry).replaceAll(' ', NO_BREAK_SPACE),
  ]);
}

export function ExerciseHeading({ state, entry, trailing }: ExerciseHeadingProps): ReactNode {
  const exercise = getStepExercise(entry.step, useExercises());
  return (
    <Column gap="xs" style={styles.heading}>
      <AdaptiveRow gap="sm">
        <Column flex={1}>
          <Text
            role="heading"
            variant={exercise.name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
            numberOfLines={3}
          >
            {exercise.name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {describePosition(state, entry)}
          </Text>
        </Column>
        <Row gap="sm" justify="flex-end">
          {trailing}
          <OverviewButton />
        </Row>
      </AdaptiveRow>
      {entry.step.notes !== '' && (
        <Text variant="footnote" numberOfLines={2}>
          {entry.step.notes}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingLeft: spacing.xs } });
