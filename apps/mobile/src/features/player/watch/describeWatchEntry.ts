import type { Exercise } from '@workout-meal-log/domain/exercises';
import { isEnduranceType, type SetEntry } from '@workout-meal-log/domain/player';
import type { WatchSetText } from '@workout-meal-log/domain/watch';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';

import { describeIntensity } from '../../../formatting/intensity';
import { joinDetails } from '../../../formatting/joinDetails';
import type { QuantityFormatter } from '../../../formatting/quantityFormatter';
import { describeInterval, describeSetIndex, describeSetPosition } from '../describeEntry';

/** `target` omits reps and weight, which the watch edits and so formats itself. */
export function describeWatchEntry(
  entry: SetEntry,
  type: WorkoutType,
  exercise: Exercise,
  formatter: QuantityFormatter,
): WatchSetText {
  const { step, set } = entry;
  const target = joinDetails([
    set.distanceM !== null && formatter.formatDistance(set.distanceM),
    set.durationSec !== null && formatter.formatStopwatch(set.durationSec),
    describeIntensity({ ...step, effort: null }, type, formatter),
  ]);
  if (!isEnduranceType(type)) {
    return { title: exercise.name, position: describeSetPosition(entry), target };
  }
  const position = step.sets.length > 1 ? describeSetIndex(entry) : '';
  return { title: describeInterval(step, exercise), position, target };
}
