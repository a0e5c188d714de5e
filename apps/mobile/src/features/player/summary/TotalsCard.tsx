import { computePace } from '@workout-meal-log/domain/routes';
import { computeVolumeKg, isWorkingSet, type Workout } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { Stat } from '../screen/Stat';

function SetStats({ sets }: Workout): ReactNode {
  const { formatWeight, formatNumber } = useFormatter();
  const volumeKg = computeVolumeKg(sets, useExercises().getExercise);
  const setCount = sets.filter(isWorkingSet).length;
  return (
    <>
      {volumeKg > 0 && (
        <Stat label="Volume" value={formatWeight(volumeKg, { fractionDigits: 0 })} />
      )}
      {setCount > 0 && <Stat label="Sets" value={formatNumber(setCount)} />}
    </>
  );
}

function DistanceStats({ distanceM, durationSec }: Workout): ReactNode {
  const { formatDistance, formatPace } = useFormatter();
  const paceSecPerKm = computePace(durationSec, distanceM);
  return (
    <>
      <Stat label="Distance" value={formatDistance(distanceM ?? 0, { fractionDigits: 2 })} />
      {paceSecPerKm !== null && <Stat label="Pace" value={formatPace(paceSecPerKm)} />}
    </>
  );
}

export function TotalsCard({ workout }: { workout: Workout }): ReactNode {
  const { formatRelativeDate, formatTime, formatStopwatch } = useFormatter();
  return (
    <Card style={styles.card}>
      <CardHeader
        icon={WORKOUT_TYPE_ICONS[workout.type]}
        tone="training"
        title={workout.title}
        detail={`${formatRelativeDate(workout.date)}, ${formatTime(workout.startedAt)}`}
      />
      <Row gap="md" style={styles.stats}>
        <Stat label="Time" value={formatStopwatch(workout.durationSec)} />
        {workout.distanceM ? <DistanceStats {...workout} /> : <SetStats {...workout} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, stats: { flexWrap: 'wrap' } });
