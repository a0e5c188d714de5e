import type { Exercise } from '@workout-meal-log/domain/exercises';
import { type ReactNode, useState } from 'react';

import { useLogQuery } from '../../../account/useLogQuery';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { RECORD_DEPENDENCIES } from '../../records';
import { readExerciseResults } from '../progressQueries';
import { listChartMeasures } from './chartMeasures';
import { ExerciseChart } from './ExerciseChart';

const PERIODS = ['quarter', 'halfYear', 'year', 'all'] as const;

type Period = (typeof PERIODS)[number];

const PERIOD_LABELS = { quarter: '3M', halfYear: '6M', year: '1Y', all: 'All' };
const PERIOD_DAY_COUNTS = { quarter: 91, halfYear: 182, year: 365, all: null };

export function ExerciseChartCard({ exercise }: { exercise: Exercise }): ReactNode {
  const formatter = useFormatter();
  const [period, setPeriod] = useState<Period>('halfYear');
  const results = useLogQuery({
    key: ['exerciseResults', exercise.id, period],
    dependsOn: RECORD_DEPENDENCIES,
    read: (database) => readExerciseResults(database, exercise.id, PERIOD_DAY_COUNTS[period]),
  });

  return (
    <Card>
      <Column gap="sm">
        <ExerciseChart
          key={period}
          results={results}
          measures={listChartMeasures(exercise, results, formatter)}
        />
        <SegmentedControl
          accessibilityLabel="Chart period"
          options={PERIODS}
          labels={PERIOD_LABELS}
          value={period}
          onChange={setPeriod}
        />
      </Column>
    </Card>
  );
}
