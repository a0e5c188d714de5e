import { computeSplits, type Split } from '@workout-meal-log/domain/routes';
import { toDisplayValue, type Unit } from '@workout-meal-log/domain/units';
import type { RoutePoint, WorkoutType } from '@workout-meal-log/domain/workouts';
import { clamp, minBy } from 'es-toolkit';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { Column } from '../../../components/Stack';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { SplitRow } from './SplitRow';

const COLLAPSED_SPLIT_COUNT = 12;
// Splits differ by a few percent, which bars in plain proportion would hide.
const BAR_CONTRAST_EXPONENT = 4;
const MIN_BAR_FRACTION = 0.1;
const MIN_WHOLE_SPLIT_FRACTION = 0.99;

interface SplitsCardProps {
  route: RoutePoint[];
  workoutType: WorkoutType;
}

function isWholeSplit({ distanceM }: Split, unit: Unit): boolean {
  return toDisplayValue(distanceM, unit) >= MIN_WHOLE_SPLIT_FRACTION;
}

/** The number of a whole split, or the length of the remainder. */
function formatSplitLabel(split: Split, index: number, { units, formatValue }: Formatter): string {
  const isWhole = isWholeSplit(split, units.distance);
  return isWhole ? String(index + 1) : formatValue(split.distanceM, units.distance);
}

function formatSplitPace(split: Split, { units, formatStopwatch }: Formatter): string {
  return formatStopwatch(split.durationSec / toDisplayValue(split.distanceM, units.distance));
}

/** Renders nothing for a route with fewer than two splits. */
export function SplitsCard({ route, workoutType }: SplitsCardProps): ReactNode {
  const formatter = useFormatter();
  const unit = formatter.units.distance;
  const [isExpanded, setIsExpanded] = useState(false);
  const splits = computeSplits(route, unit.storedValuePerUnit);
  // A sprint over the last metres would otherwise be the fastest split of most runs.
  const wholeSplits = splits.filter((split) => isWholeSplit(split, unit));
  const fastestSplit = minBy(wholeSplits, ({ paceSecPerKm }) => paceSecPerKm);
  if (!fastestSplit || splits.length < 2) return null;

  const isRide = workoutType === 'ride';
  const visibleSplits = isExpanded ? splits : splits.slice(0, COLLAPSED_SPLIT_COUNT);
  const rows = visibleSplits.map((split, index) => {
    const relativeSpeed = fastestSplit.paceSecPerKm / split.paceSecPerKm;
    return {
      label: formatSplitLabel(split, index, formatter),
      value: isRide
        ? formatter.formatSpeedValue(split.paceSecPerKm)
        : formatSplitPace(split, formatter),
      barFraction: clamp(relativeSpeed ** BAR_CONTRAST_EXPONENT, MIN_BAR_FRACTION, 1),
      isFastest: split === fastestSplit,
    };
  });
  const maxLabelLength = Math.max(...rows.map(({ label }) => label.length));
  const detail = isRide ? `Speed in ${formatter.speedUnit.symbol}` : `Pace per ${unit.symbol}`;

  return (
    <Card>
      <Column gap="sm">
        <CardHeader icon={Timer} tone="training" title="Splits" detail={detail} />
        {rows.map((row) => (
          <SplitRow key={row.label} {...row} maxLabelLength={maxLabelLength} />
        ))}
        {rows.length < splits.length && (
          <Button
            variant="secondary"
            size="medium"
            label={`Show all ${splits.length} splits`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    </Card>
  );
}
