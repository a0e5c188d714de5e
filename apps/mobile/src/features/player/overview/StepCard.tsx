import type { PlayerStep } from '@workout-meal-log/domain/player';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link2 from 'lucide-react-native/icons/link-2';
import Timer from 'lucide-react-native/icons/timer';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/list/ListRow';
import { Column, Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { describeIntensity } from '../../../formatting/intensity';
import { joinDetails } from '../../../formatting/joinDetails';
import { spacing } from '../../../theme/tokens';
import { ExerciseRow, useExercises } from '../../exercises';
import { describeSets } from '../../workouts';
import { getStepExercise } from '../describeEntry';

interface StepCardProps extends PropsWithChildren {
  step: PlayerStep;
  workoutType: WorkoutType;
  isCurrent: boolean;
  isLinkedToPrevious: boolean;
  isLinkedToNext: boolean;
  onPress: () => void;
  onToggleActions: () => void;
}

function StepStatus({ step, isCurrent }: Pick<StepCardProps, 'step' | 'isCurrent'>): ReactNode {
  const doneCount = step.sets.filter(({ status }) => status === 'done').length;
  if (doneCount === step.sets.length) return <Badge icon={Check} label="Done" />;
  if (isCurrent) return <Badge tone="training" label="Now" />;
  return doneCount > 0 && <Badge label={`${doneCount} of ${step.sets.length}`} />;
}

/** Linked steps join into one card. */
export function StepCard({
  step,
  isLinkedToPrevious,
  isLinkedToNext,
  ...props
}: StepCardProps): ReactNode {
  const exercise = getStepExercise(step, useExercises());
  const formatter = useFormatter();
  const targets = describeSets(step.sets, exercise, formatter);
  const isRest = step.kind === 'rest';

  return (
    <Card
      style={[
        styles.card,
        isLinkedToPrevious && styles.joinedTop,
        isLinkedToNext && styles.joinedBottom,
      ]}
    >
      {isLinkedToPrevious && (
        <Row accessible aria-label="Alternates with" style={styles.link}>
          <Icon glyph={Link2} size="small" color="training" />
        </Row>
      )}
      <Row>
        <Column flex={1}>
          {isRest ? (
            <ListRow title="Rest" subtitle={targets} leading={<IconBadge icon={Timer} />} />
          ) : (
            <ExerciseRow
              exercise={exercise}
              subtitle={joinDetails([
                targets,
                describeIntensity(step, props.workoutType, formatter),
              ])}
              trailing={<StepStatus step={step} isCurrent={props.isCurrent} />}
              hasChevron={false}
              onPress={props.onPress}
            />
          )}
        </Column>
        <IconButton
          variant="plain"
          icon={Ellipsis}
          color="textSecondary"
          accessibilityLabel={`Edit ${isRest ? 'rest' : exercise.name}`}
          onPress={props.onToggleActions}
        />
      </Row>
      {props.children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    marginBottom: spacing.sm,
  },
  joinedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, marginBottom: 0 },
  // Centres the icon in the space between the two thumbnails.
  link: { position: 'absolute', top: -spacing.sm, left: 30, transform: [{ rotate: '90deg' }] },
});
