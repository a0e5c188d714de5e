import type { CoachCardOf } from '@workout-meal-log/domain/coach';
import { groupSetsByExercise } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';

import { CardHeader } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useExercises } from '../../exercises';
import { ProposalCard } from '../../proposals';
import { describeSets } from '../../workouts';
import { EntrySummary } from './EntrySummary';

interface WorkoutCardProps {
  card: CoachCardOf<'workout'>;
  onChange?: () => void;
}

export function WorkoutCard({ card, onChange }: WorkoutCardProps): ReactNode {
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  const { type, title, date, startedAt, durationSec, distanceM, sets } = card.workout;
  const details = groupSetsByExercise(sets).map((group) => {
    const exercise = getExercise(group.exerciseId);
    return `${exercise.name}: ${describeSets(group.sets, exercise, formatter)}`;
  });
  if (distanceM) details.unshift(formatter.formatDistance(distanceM));

  return (
    <ProposalCard card={card} confirmation="Added to your log" onChange={onChange}>
      <CardHeader
        icon={WORKOUT_TYPE_ICONS[type]}
        tone="training"
        title={`Workout · ${formatter.formatRelativeDate(date)}`}
        detail={formatter.formatTime(startedAt)}
      />
      <EntrySummary title={title} value={formatter.formatDuration(durationSec)}>
        {details.map((detail) => (
          <Text key={detail} variant="footnote" color="textSecondary">
            {detail}
          </Text>
        ))}
      </EntrySummary>
    </ProposalCard>
  );
}
