import type { Exercise } from '@workout-meal-log/domain/exercises';
import { type ReactNode, useState } from 'react';

import { useLogQuery } from '../../../account/useLogQuery';
import { Card } from '../../../components/Card';
import { type ChartRange, RANGE_DAY_COUNTS } from '../../../components/charts/chartRanges';
import { RangeControl } from '../../../components/charts/RangeControl';
import { Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { RECORD_DEPENDENCIES } from '../../records';
import { readExerciseResults } from '../progressQueries';
import { listChartMeasures } from './chartMeasures';
import { ExerciseChart } from './ExerciseChart';

const PERIODS = ['quarter', 'halfYear', 'year', 'all'] as const;

export function ExerciseChartCard({ exercise }: { exercise: Exercise }): ReactNode {
  const formatter = useFormatter();
  const [period, setPeriod] = useState<ChartRange>('halfYear');
  const results = useLogQuery({
    key: ['exerciseResults', exercise.id, period],
    dependsOn: RECORD_DEPENDENCIES,
    read: (database) => readExerciseResults(database, exercise.id, RANGE_DAY_COUNTS[period]),
  });

  return (
    <Card>
      <Column gap="sm">
        <ExerciseChart
          key={period}
          results={results}
          measures={listChartMeasures(exercise, results, formatter)}
        />
        <RangeControl options={PERIODS} value={period} onChange={setPeriod} />
      </Column>
    </Card>
  );
}
