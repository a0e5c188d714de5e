import type { CoachCard } from '@workout-meal-log/domain/coach';
import type { ReactNode } from 'react';

import { PlanUpdateCard } from '../../proposals';
import { BodyMetricCard } from './BodyMetricCard';
import { ComparisonCard } from './ComparisonCard';
import { ExerciseCard } from './ExerciseCard';
import { FoodCard } from './FoodCard';
import { PlanCard } from './PlanCard';
import { WorkoutCard } from './WorkoutCard';

interface MessageCardProps {
  card: CoachCard;
  /** Puts the request that the card answers back in the composer. An adjustment has no request. */
  onEditRequest?: () => void;
}

export function MessageCard({ card, onEditRequest }: MessageCardProps): ReactNode {
  switch (card.kind) {
    case 'plan':
      return <PlanCard card={card} onChange={onEditRequest} />;
    case 'planUpdate':
      return <PlanUpdateCard card={card} onChange={onEditRequest} />;
    case 'food':
      return <FoodCard card={card} />;
    case 'workout':
      return <WorkoutCard card={card} onChange={onEditRequest} />;
    case 'bodyMetric':
      return <BodyMetricCard card={card} onChange={onEditRequest} />;
    case 'exercise':
      return <ExerciseCard exerciseId={card.exerciseId} />;
    case 'comparison':
      return <ComparisonCard card={card} />;
  }
}
