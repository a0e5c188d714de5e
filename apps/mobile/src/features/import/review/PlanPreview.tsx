import type { ExerciseMatches } from '@workout-meal-log/domain/import';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { hasOpenQuestion, type ImportPlan } from '../importPlan';
import { LatestEntries } from './LatestEntries';
import { PlanSummaryCard } from './PlanSummaryCard';
import { UnmatchedExercisesCard } from './UnmatchedExercisesCard';

function PlanSkeleton(): ReactNode {
  return (
    <Card>
      <Column gap="md">
        <Skeleton height={32} width="55%" />
        <Text variant="footnote" color="textSecondary">
          Checking which entries are new
        </Text>
      </Column>
    </Card>
  );
}

interface PlanPreviewProps {
  plan: ImportPlan | undefined;
  exerciseMatches: ExerciseMatches;
  onExerciseMatchesChange: (matches: ExerciseMatches) => void;
}

/** What the import would add to the log. */
export function PlanPreview({ plan, ...props }: PlanPreviewProps): ReactNode {
  if (!plan) return <PlanSkeleton />;
  // Until the mapping and the answers are complete, the dates and values would be guesses.
  if (plan.mappingError !== null || hasOpenQuestion(plan)) return null;

  return (
    <>
      <PlanSummaryCard plan={plan} />
      {plan.unmatchedExercises.length > 0 && (
        <UnmatchedExercisesCard
          unmatchedExercises={plan.unmatchedExercises}
          matches={props.exerciseMatches}
          onChange={props.onExerciseMatchesChange}
        />
      )}
      <LatestEntries drafts={plan.drafts} />
    </>
  );
}
