import type { NewRecord } from '@workout-meal-log/domain/records';
import type { Workout } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';

import { useNewRecords } from '../../progress';
import { ExerciseResults } from './ExerciseResults';
import { FurtherRecords } from './FurtherRecords';
import { RouteCard } from './RouteCard';
import { RecordHero, SavedHero } from './SummaryHero';
import { TotalsCard } from './TotalsCard';

/** A strength workout gets longer through longer rests, so its duration is only listed. */
function canLeadSummary({ metric, workoutType }: NewRecord): boolean {
  return metric !== 'longest' || workoutType !== 'strength';
}

export function WorkoutResults({ workout }: { workout: Workout }): ReactNode {
  const records = useNewRecords(workout.id);
  const mainRecord = records.find(canLeadSummary);
  const listsExercises = workout.distanceM === null;
  // The row of an exercise has its own trophy.
  const furtherRecords = records
    .filter((record) => record !== mainRecord)
    .filter(({ exerciseId }) => exerciseId === null || !listsExercises);

  return (
    <>
      {mainRecord ? <RecordHero record={mainRecord} /> : <SavedHero workout={workout} />}
      <TotalsCard workout={workout} />
      {listsExercises && <ExerciseResults sets={workout.sets} records={records} />}
      {furtherRecords.length > 0 && <FurtherRecords records={furtherRecords} />}
      <RouteCard workoutId={workout.id} />
    </>
  );
}
