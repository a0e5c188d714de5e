import { type ReactNode, useState } from 'react';

import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { Column } from '../../../components/Stack';
import type { WorkoutTotals } from '../progressQueries';
import { WeeklyChart } from './WeeklyChart';
import { getDefaultMeasure, listWeeklyMeasures, type WeeklyMeasure } from './weeklyMeasures';

const MEASURE_LABELS = { time: 'All training', run: 'Running', ride: 'Cycling' };

export function WeeklyTrainingCard({ workouts }: { workouts: WorkoutTotals[] }): ReactNode {
  const [selectedMeasure, setSelectedMeasure] = useState<WeeklyMeasure | null>(null);
  const measures = listWeeklyMeasures(workouts);
  const measure =
    measures.find((option) => option === selectedMeasure) ?? getDefaultMeasure(workouts);

  return (
    <Card>
      <Column gap="sm">
        <WeeklyChart workouts={workouts} measure={measure} />
        {measures.length > 1 && (
          <SegmentedControl
            accessibilityLabel="Weekly total"
            options={measures}
            labels={MEASURE_LABELS}
            value={measure}
            onChange={setSelectedMeasure}
          />
        )}
      </Column>
    </Card>
  );
}
